import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "../../hooks/useServices";
import { MeasuredOverlay } from "./drawing/MeasuredOverlay";
import { isFullScreen } from "./scenes/sceneLayout";

type ScrimStop = [location: number, opacity: number];

/** A full screen has no text from 20% to 40% of its height, so the landmark stays bright there. */
const FULL_SCREEN_STOPS: ScrimStop[] = [
  [0, 0.3],
  [0.2, 0.34],
  [0.29, 0.1],
  [0.34, 0.14],
  [0.4, 0.48],
  [0.6, 0.4],
  [1, 0.4],
];

/** A card is cropped to the landmark and may have text anywhere. */
const CARD_STOPS: ScrimStop[] = [
  [0, 0.58],
  [1, 0.58],
];

/** Darkens the `Scene` under it until white text has a contrast of at least 4.5:1. */
export const SceneScrim = memo(function SceneScrim(): ReactElement {
  const { Gradient } = useServices();
  return (
    <MeasuredOverlay>
      {(size) => {
        const stops = isFullScreen(size) ? FULL_SCREEN_STOPS : CARD_STOPS;
        return (
          <Gradient
            colors={stops.map(([, opacity]) => `rgba(14, 4, 30, ${opacity})`)}
            locations={stops.map(([location]) => location)}
            style={StyleSheet.absoluteFill}
          />
        );
      }}
    </MeasuredOverlay>
  );
});
