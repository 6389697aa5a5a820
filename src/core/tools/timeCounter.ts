import type { ClockReading } from "../../models/ClockReading";
import type { TimeCounter } from "../../models/TimeCounter";
import { SECOND_MS } from "../time/units";

/** The two clocks are read one after the other and drift apart, so they never agree exactly. */
const CLOCK_CHANGE_THRESHOLD_MS = SECOND_MS;

function measureIntervalMs(start: ClockReading, end: ClockReading): number {
  if (start.bootId === end.bootId) return Math.max(0, end.monotonicMs - start.monotonicMs);
  // Only the wall clock spans a reboot. If it was set back, the uptime is still a lower bound.
  return Math.max(end.epochMs - start.epochMs, end.monotonicMs);
}

export function measureElapsedMs(
  { accumulatedMs, runningSince }: TimeCounter,
  now: ClockReading,
): number {
  return accumulatedMs + (runningSince === null ? 0 : measureIntervalMs(runningSince, now));
}

export function startCounter<T extends TimeCounter>(counter: T, now: ClockReading): T {
  return { ...counter, accumulatedMs: measureElapsedMs(counter, now), runningSince: now };
}

export function pauseCounter<T extends TimeCounter>(counter: T, now: ClockReading): T {
  return { ...counter, accumulatedMs: measureElapsedMs(counter, now), runningSince: null };
}

/**
 * A reboot invalidates the monotonic time of `runningSince`, and a clock change its wall time.
 * After either, this moves it to `now` while the other is valid. Otherwise it returns `counter`.
 */
export function rebaseCounter<T extends TimeCounter>(counter: T, now: ClockReading): T {
  const { runningSince } = counter;
  if (runningSince === null) return counter;

  const clockChangeMs = now.epochMs - runningSince.epochMs - measureIntervalMs(runningSince, now);
  const isStale =
    runningSince.bootId !== now.bootId || Math.abs(clockChangeMs) >= CLOCK_CHANGE_THRESHOLD_MS;
  return isStale ? startCounter(counter, now) : counter;
}
