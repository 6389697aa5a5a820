import type { ClockReading } from "../../models/ClockReading";
import type { Installation } from "../../models/Installation";
import { measureIntervalMs } from "../time/clockReadings";
import { MINUTE_MS } from "../time/units";

/** Network time corrections are smaller than this. */
const CLOCK_CHANGE_TOLERANCE_MS = MINUTE_MS;

/**
 * Moves the trial's start with a change of the wall clock, so that the trial neither gains nor
 * loses time. Returns `installation` itself if the clock has not changed since `checkpoint`.
 */
export function rebaseTrial(
  installation: Installation,
  checkpoint: ClockReading,
  now: ClockReading,
): Installation {
  const changeMs = now.epochMs - checkpoint.epochMs - measureIntervalMs(checkpoint, now);
  const trialStartedAt = Math.min(Math.round(installation.trialStartedAt + changeMs), now.epochMs);
  const shiftMs = Math.abs(trialStartedAt - installation.trialStartedAt);
  return shiftMs > CLOCK_CHANGE_TOLERANCE_MS ? { ...installation, trialStartedAt } : installation;
}
