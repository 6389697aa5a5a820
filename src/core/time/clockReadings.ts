import type { ClockReading } from "../../models/ClockReading";
import { SECOND_MS } from "./units";

/** The two clocks are read one after the other and drift apart, so they never agree exactly. */
const CLOCK_CHANGE_THRESHOLD_MS = SECOND_MS;

export function measureIntervalMs(start: ClockReading, end: ClockReading): number {
  if (start.bootId === end.bootId) return Math.max(0, end.monotonicMs - start.monotonicMs);
  // Only the wall clock spans a reboot. If it was set back, the uptime is still a lower bound.
  return Math.max(end.epochMs - start.epochMs, end.monotonicMs);
}

/** Whether the phone rebooted, or its wall clock was set, between two readings. */
export function hasClockChanged(start: ClockReading, end: ClockReading): boolean {
  const changeMs = end.epochMs - start.epochMs - measureIntervalMs(start, end);
  return start.bootId !== end.bootId || Math.abs(changeMs) >= CLOCK_CHANGE_THRESHOLD_MS;
}
