import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import styled from "styled-components/native";

import { AnimatedBackground } from "../../../../components/art/AnimatedBackground";
import {
  BLUE,
  GREEN,
  NAVY,
  PLUM,
  SKIES,
  TEAL,
  WINE,
} from "../../../../components/art/drawing/palette";
import { useServices } from "../../../../hooks/useServices";
import type { AnimatedBackgroundId } from "../../../../models/artIds";

/** Sprites scale with their parent, so each sample is the top of an area larger than a thumbnail. */
const SAMPLES: Record<AnimatedBackgroundId, { width: number; height: number; colors: string[] }> = {
  clouds: { width: 96, height: 180, colors: [BLUE.deep, BLUE.base] },
  fireflies: { width: 150, height: 52, colors: [TEAL.deep, GREEN.deep] },
  petals: { width: 170, height: 72, colors: [PLUM.deep, WINE.base] },
  aurora: { width: 84, height: 220, colors: [NAVY.deep, NAVY.base] },
  meteors: { width: 104, height: 130, colors: SKIES.night },
};

const SpriteArea = styled.View`
  position: absolute;
  top: 0;
`;

/** A still of an animated background that fills a thumbnail. */
export function BackgroundSample({
  backgroundId,
}: {
  backgroundId: AnimatedBackgroundId;
}): ReactNode {
  const { Gradient } = useServices();
  const { colors, ...size } = SAMPLES[backgroundId];

  return (
    <>
      <Gradient colors={colors} style={StyleSheet.absoluteFill} />
      <SpriteArea style={size}>
        <AnimatedBackground backgroundId={backgroundId} isPlaying={false} />
      </SpriteArea>
    </>
  );
}
