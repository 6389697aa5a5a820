import type { Alarm } from "../../models/Alarm";
import type { PrayerConfig } from "../../models/PrayerConfig";
import type { Occurrence } from "../platform/Notifier";
import { computePrayerTimes } from "../prayer/computePrayerTimes";
import { MINUTE_MS } from "../time/units";
import { toEpochMs } from "../time/zonedTime";
import { getRungOccurrenceId } from "./getRungOccurrenceId";
import { listMatchingDates, listUpcomingDates, type PlanningWindow } from "./planningWindow";
import { createLocalOccurrence, createScheduledAlarmId } from "./scheduleIds";

export interface AlarmCalendar {
  window: PlanningWindow;
  prayerConfig: PrayerConfig | null;
}

export interface DatedOccurrence {
  /** The local date or, for a Fajr alarm, the date of that Fajr. */
  date: string;
  occurrence: Occurrence;
}

function listFajrOccurrences(
  alarm: Alarm,
  { window, prayerConfig }: AlarmCalendar,
): DatedOccurrence[] {
  if (prayerConfig === null) return [];
  const scheduledAlarmId = createScheduledAlarmId("alarm", alarm.id);
  const offsetMs = alarm.appliesSuhoorOffset ? prayerConfig.suhoorOffsetMin * MINUTE_MS : 0;

  return listMatchingDates(alarm.days, window)
    .map((date) => ({
      date,
      occurrence: {
        id: `${scheduledAlarmId}@${date}`,
        epochMs: computePrayerTimes(prayerConfig, date).fajr + offsetMs,
      },
    }))
    .filter(({ occurrence }) => occurrence.epochMs > window.nowMs);
}

function listFixedTimeOccurrences(alarm: Alarm, { window }: AlarmCalendar): DatedOccurrence[] {
  const scheduledAlarmId = createScheduledAlarmId("alarm", alarm.id);
  return listUpcomingDates(alarm, window).map((date) => ({
    date,
    occurrence: createLocalOccurrence(scheduledAlarmId, date, alarm.time),
  }));
}

/** Lists what the alarm's time and days allow, whatever its switch, date and skip. */
export function listCandidateOccurrences(alarm: Alarm, calendar: AlarmCalendar): DatedOccurrence[] {
  const candidates = alarm.isFajr
    ? listFajrOccurrences(alarm, calendar)
    : listFixedTimeOccurrences(alarm, calendar);
  const rungId = getRungOccurrenceId(alarm.lastRing, calendar.window.nowMs);
  return candidates[0]?.occurrence.id === rungId ? candidates.slice(1) : candidates;
}

export function isRingingOnDate(alarm: Alarm, date: string): boolean {
  return (
    alarm.enabled && date !== alarm.skippedDate && (alarm.days.length > 0 || date === alarm.date)
  );
}

export function getOccurrenceEpochMs(occurrence: Occurrence, timeZone: string): number {
  if ("epochMs" in occurrence) return occurrence.epochMs;
  const { localDateTime } = occurrence;
  return toEpochMs(localDateTime.slice(0, 10), localDateTime.slice(11), timeZone);
}

/** Switches `alarm` on: clears its skip and, if it is one-time, stores its next date. */
export function armAlarm(alarm: Alarm, calendar: AlarmCalendar): Alarm {
  const [next] = alarm.days.length === 0 ? listCandidateOccurrences(alarm, calendar) : [];
  return { ...alarm, enabled: true, skippedDate: null, date: next?.date ?? null };
}
