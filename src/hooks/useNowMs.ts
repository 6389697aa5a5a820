import { useEffect, useReducer } from "react";

import { useClockReading } from "./useClockReading";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useServices } from "./useServices";

/** Returns the time rounded down to `intervalMs`, and re-renders when it changes while visible. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setTimeout(incrementTickCount, intervalMs - (clock.getNowMs() % intervalMs));
    return () => clearTimeout(timer);
  }, [clock, intervalMs, isVisible, tickCount]);

  return Math.floor(useClockReading().epochMs / intervalMs) * intervalMs;
}
