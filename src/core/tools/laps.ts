import type { ClockReading } from "../../models/ClockReading";
import { MAX_LAP_COUNT, type Stopwatch } from "../../models/Stopwatch";
import { measureElapsedMs } from "./timeCounter";

export const STOPWATCH_RESOLUTION_MS = 10;

export interface Lap {
  number: number;
  durationMs: number;
  splitMs: number;
  rank: "fastest" | "slowest" | null;
}

export function appendLap(stopwatch: Stopwatch, now: ClockReading): Stopwatch {
  if (stopwatch.splitsMs.length >= MAX_LAP_COUNT) return stopwatch;
  // Rounding to the displayed resolution makes the displayed laps add up to the displayed total.
  const elapsedMs = measureElapsedMs(stopwatch, now);
  const splitMs = Math.floor(elapsedMs / STOPWATCH_RESOLUTION_MS) * STOPWATCH_RESOLUTION_MS;
  return { ...stopwatch, splitsMs: [...stopwatch.splitsMs, splitMs] };
}

/** Returns the laps from the last to the first. */
export function listLaps(splitsMs: number[]): Lap[] {
  const laps = splitsMs.map((splitMs, index) => ({
    number: index + 1,
    durationMs: splitMs - (splitsMs[index - 1] ?? 0),
    splitMs,
  }));
  const durationsMs = laps.map(({ durationMs }) => durationMs);
  const minDurationMs = Math.min(...durationsMs);
  const maxDurationMs = Math.max(...durationsMs);

  function getRank(durationMs: number): Lap["rank"] {
    if (minDurationMs === maxDurationMs) return null;
    if (durationMs === minDurationMs) return "fastest";
    return durationMs === maxDurationMs ? "slowest" : null;
  }

  return laps.map((lap) => ({ ...lap, rank: getRank(lap.durationMs) })).reverse();
}
