import type { FiredOccurrence } from "../../src/core/platform/Ringer";

/** By default, the alarm of `buildAlarm` has just started to ring. */
export function buildFiredOccurrence(overrides: Partial<FiredOccurrence> = {}): FiredOccurrence {
  const { scheduledAlarmId = "alarm:alarm-1", dueAtMs = Date.parse("2027-01-12T07:00:00Z") } =
    overrides;
  return {
    id: `${scheduledAlarmId}@${dueAtMs}`,
    scheduledAlarmId,
    kind: "alarm",
    title: "Alarm",
    dueAtMs,
    ringingMs: 0,
    status: "ringing",
    ...overrides,
  };
}
