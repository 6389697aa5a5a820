import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  cancelAnimation,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useTheme } from "styled-components/native";

import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";

/** One fade in and out is 0.5 Hz, far below the 3 Hz that can cause seizures. */
const FADE_DURATION_MS = 1_000;
const MAX_OPACITY = 0.4;

/** A visual alarm. The user opts in and nothing moves, so it also runs under reduced motion. */
export function ScreenPulse(): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    const fadeIn = withTiming(MAX_OPACITY, {
      duration: FADE_DURATION_MS,
      reduceMotion: ReduceMotion.Never,
    });
    opacity.set(withRepeat(fadeIn, -1, true, undefined, ReduceMotion.Never));
    return () => cancelAnimation(opacity);
  }, [isVisible, opacity]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.tertiary, opacity }]}
    />
  );
}
