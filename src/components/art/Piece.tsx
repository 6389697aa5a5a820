import { memo, type ReactElement } from "react";

import type { PieceId } from "../../models/artIds";
import { Artboard } from "./drawing/Artboard";
import { PIECE_DRAWINGS } from "./pieces/pieceDrawings";

interface PieceProps {
  pieceId: PieceId;
  size: number;
}

export const Piece = memo(function Piece({ pieceId, size }: PieceProps): ReactElement {
  return <Artboard size={size}>{PIECE_DRAWINGS[pieceId]}</Artboard>;
});
