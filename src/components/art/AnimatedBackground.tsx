import { memo, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import styled from "styled-components/native";

import type { AnimatedBackgroundId } from "../../models/artIds";
import { AnimatedSprite } from "./backgrounds/AnimatedSprite";
import { AURORA_SPRITES } from "./backgrounds/aurora";
import { CLOUD_SPRITES } from "./backgrounds/clouds";
import { FIREFLY_SPRITES } from "./backgrounds/fireflies";
import { METEOR_SPRITES } from "./backgrounds/meteors";
import { PETAL_SPRITES } from "./backgrounds/petals";
import type { Sprite } from "./backgrounds/Sprite";
import { MeasuredOverlay } from "./drawing/MeasuredOverlay";

const SPRITES: Record<AnimatedBackgroundId, Sprite[]> = {
  clouds: CLOUD_SPRITES,
  fireflies: FIREFLY_SPRITES,
  petals: PETAL_SPRITES,
  aurora: AURORA_SPRITES,
  meteors: METEOR_SPRITES,
};

const CenteredLayer = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

interface AnimatedBackgroundProps {
  backgroundId: AnimatedBackgroundId;
  isPlaying: boolean;
}

/** Ambient motion that covers its parent. It goes between a `Scene` and its `SceneScrim`. */
export const AnimatedBackground = memo(function AnimatedBackground({
  backgroundId,
  isPlaying,
}: AnimatedBackgroundProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <MeasuredOverlay>
      {(size) => (
        <CenteredLayer key={backgroundId}>
          {SPRITES[backgroundId].map((sprite, index) => (
            <AnimatedSprite
              key={index}
              sprite={sprite}
              overlaySize={size}
              isPlaying={isPlaying && !isMotionReduced}
            />
          ))}
        </CenteredLayer>
      )}
    </MeasuredOverlay>
  );
});
