import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "../../hooks/useServices";
import { MeasuredOverlay } from "./drawing/MeasuredOverlay";
import { isFullScreen } from "./scenes/sceneLayout";

type ScrimStop = [location: number, opacity: number];

/** From 18% to 40% of the height, the scrim thins out to leave the landmark bright. */
const FULL_SCREEN_STOPS: ScrimStop[] = [
  [0, 0.38],
  [0.18, 0.45],
  [0.28, 0.08],
  [0.33, 0.1],
  [0.4, 0.47],
  [0.6, 0.4],
  [1, 0.68],
];

/** A card is cropped to the landmark and may have text anywhere. */
const CARD_STOPS: ScrimStop[] = [
  [0, 0.56],
  [1, 0.56],
];

/**
 * Darkens the `Scene` under it until white text has a contrast of at least 4.5:1: anywhere on a
 * card, and in the top 18% and the lower 60% of a full screen.
 */
export const SceneScrim = memo(function SceneScrim(): ReactElement {
  const { Gradient } = useServices();
  return (
    <MeasuredOverlay>
      {(size) => {
        const stops = isFullScreen(size) ? FULL_SCREEN_STOPS : CARD_STOPS;
        return (
          <Gradient
            colors={stops.map(([, opacity]) => `rgba(12, 2, 22, ${opacity})`)}
            locations={stops.map(([location]) => location)}
            style={StyleSheet.absoluteFill}
          />
        );
      }}
    </MeasuredOverlay>
  );
});
