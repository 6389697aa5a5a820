import { useEffect, useReducer } from "react";

import { measureElapsedMs } from "../../../core/tools/timeCounter";
import { useClockReading } from "../../../hooks/useClockReading";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import type { TimeCounter } from "../../../models/TimeCounter";
import type { Timer } from "../../../models/Timer";

/**
 * Returns the counter's elapsed time, up to `limitMs`. While the counter runs on a visible screen,
 * the caller re-renders whenever that time reaches a multiple of `intervalMs`.
 */
export function useElapsedMs(counter: TimeCounter, intervalMs: number, limitMs = Infinity): number {
  const isVisible = useIsScreenVisible();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const elapsedMs = Math.min(measureElapsedMs(counter, useClockReading()), limitMs);
  const isCounting = isVisible && counter.runningSince !== null && elapsedMs < limitMs;

  useEffect(() => {
    if (!isCounting) return undefined;
    const timeout = setTimeout(requestRender, Math.ceil(intervalMs - (elapsedMs % intervalMs)));
    return () => clearTimeout(timeout);
  });

  return elapsedMs;
}

/** Without `intervalMs`, the caller re-renders only when the timer finishes. */
export function useRemainingMs(timer: Timer, intervalMs = timer.targetMs): number {
  return timer.targetMs - useElapsedMs(timer, intervalMs, timer.targetMs);
}
