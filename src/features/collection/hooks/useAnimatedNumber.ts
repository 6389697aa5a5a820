import { useEffect } from "react";
import {
  cancelAnimation,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";

interface NumberAnimation {
  from: number;
  to: number;
  delayMs: number;
  durationMs: number;
}

/** Animates on the UI thread while the screen is visible. Under reduced motion the value is `to`. */
export function useAnimatedNumber({
  from,
  to,
  delayMs,
  durationMs,
}: NumberAnimation): SharedValue<number> {
  const isVisible = useIsScreenVisible();
  const value = useSharedValue(useReducedMotion() ? to : from);

  useEffect(() => {
    if (!isVisible) return undefined;
    value.set(withDelay(delayMs, withTiming(to, { duration: durationMs })));
    return () => cancelAnimation(value);
  }, [delayMs, durationMs, isVisible, to, value]);

  return value;
}
