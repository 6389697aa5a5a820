import type { ReactNode } from "react";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";

const DURATION_MS = 400;

interface EntranceAnimationProps {
  delayMs: number;
  initialScale?: number;
  children: ReactNode;
}

/** Fades and scales its children in. They take their space, and reach screen readers, at once. */
export function EntranceAnimation({
  delayMs,
  initialScale = 0.94,
  children,
}: EntranceAnimationProps): ReactNode {
  const fraction = useAnimatedNumber({ from: 0, to: 1, delayMs, durationMs: DURATION_MS });
  const style = useAnimatedStyle(() => ({
    opacity: fraction.get(),
    transform: [{ scale: interpolate(fraction.get(), [0, 1], [initialScale, 1]) }],
  }));

  return <Animated.View style={style}>{children}</Animated.View>;
}
