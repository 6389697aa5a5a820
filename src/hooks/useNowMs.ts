import { useEffect, useReducer } from "react";

import { useIsScreenVisible } from "./useIsScreenVisible";
import { useServices } from "./useServices";

/** Returns the wall-clock time, and re-renders at each multiple of `intervalMs` while visible. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setTimeout(incrementTickCount, intervalMs - (clock.getNowMs() % intervalMs));
    return () => clearTimeout(timer);
  }, [clock, intervalMs, isVisible, tickCount]);

  return clock.getNowMs();
}
