import type { ReactElement } from "react";

import type { PieceId } from "../../../models/artIds";
import { Lantern } from "./Lantern";
import { Rooster } from "./Rooster";
import { Sundial } from "./Sundial";
import { Teacup } from "./Teacup";
import { Telephone } from "./Telephone";

export const PIECE_DRAWINGS: Record<PieceId, ReactElement> = {
  teacup: <Teacup />,
  rooster: <Rooster />,
  lantern: <Lantern />,
  telephone: <Telephone />,
  sundial: <Sundial />,
};
