import type { ClockReading } from "../../models/ClockReading";
import type { TimeCounter } from "../../models/TimeCounter";
import { hasClockChanged, measureIntervalMs } from "../time/clockReadings";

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
  const isStale = runningSince !== null && hasClockChanged(runningSince, now);
  return isStale ? startCounter(counter, now) : counter;
}
