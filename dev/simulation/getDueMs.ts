import type { Clock } from "../../src/core/platform/Clock";
import type { Occurrence } from "../../src/core/platform/Notifier";
import { getOccurrenceEpochMs } from "../../src/core/scheduling/alarmOccurrences";

/** Resolves `occurrence` for the current wall clock and time zone, as native code does. */
export function getDueMs(occurrence: Occurrence, clock: Clock): number {
  const deadline = "epochMs" in occurrence ? occurrence.monotonicDeadline : undefined;
  if (deadline?.bootId !== clock.getBootId())
    return getOccurrenceEpochMs(occurrence, clock.getTimeZone());
  return clock.getNowMs() + deadline.monotonicMs - clock.getMonotonicMs();
}
