import type { LocalOccurrence } from "../platform/Notifier";

export type ScheduleSourceName =
  "alarm" | "testAlarm" | "proof" | "prayer" | "timer" | "event" | "habit";

export function createScheduledAlarmId(sourceName: ScheduleSourceName, recordId: string): string {
  return `${sourceName}:${recordId}`;
}

/** Returns null if `scheduledAlarmId` belongs to another source. */
export function parseRecordId(
  sourceName: ScheduleSourceName,
  scheduledAlarmId: string,
): string | null {
  const prefix = createScheduledAlarmId(sourceName, "");
  return scheduledAlarmId.startsWith(prefix) ? scheduledAlarmId.slice(prefix.length) : null;
}

export function createLocalOccurrence(
  scheduledAlarmId: string,
  date: string,
  time: string,
): LocalOccurrence {
  const localDateTime = `${date}T${time}`;
  return { id: `${scheduledAlarmId}@${localDateTime}`, localDateTime };
}
