import { memo, type ReactElement } from "react";
import Svg from "react-native-svg";
import styled from "styled-components/native";

import { type ClockTier, PIECE_IDS, type PieceId } from "../../models/artIds";
import { BellJar } from "./cabinet/BellJar";
import { CabinetBody } from "./cabinet/CabinetBody";
import { CABINET_HEIGHT, CABINET_WIDTH, PIECE_NICHES } from "./cabinet/cabinetLayout";
import { MorningTokens } from "./cabinet/MorningTokens";
import { CLOCK_DRAWINGS } from "./clocks/clockDrawings";
import { AnchoredArtboard } from "./drawing/AnchoredArtboard";
import { PIECE_DRAWINGS } from "./pieces/pieceDrawings";

const Container = styled.View`
  width: 100%;
  aspect-ratio: ${CABINET_WIDTH / CABINET_HEIGHT};
`;

interface CabinetProps {
  tier: ClockTier;
  pieceIds: readonly PieceId[];
  /** The shelves are full at 180. */
  morningCount: number;
}

/** The collection cabinet, as wide as its parent. */
export const Cabinet = memo(function Cabinet({
  tier,
  pieceIds,
  morningCount,
}: CabinetProps): ReactElement {
  return (
    <Container aria-hidden>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CABINET_WIDTH} ${CABINET_HEIGHT}`}>
        <CabinetBody />
        <AnchoredArtboard base={[180, 183]} scale={1.08}>
          {CLOCK_DRAWINGS[tier]}
        </AnchoredArtboard>
        {PIECE_IDS.map((pieceId) => (
          <AnchoredArtboard
            key={pieceId}
            base={PIECE_NICHES[pieceId].base}
            scale={PIECE_NICHES[pieceId].pieceScale}
          >
            {pieceIds.includes(pieceId) ? PIECE_DRAWINGS[pieceId] : <BellJar />}
          </AnchoredArtboard>
        ))}
        <MorningTokens morningCount={morningCount} />
      </Svg>
    </Container>
  );
});
