import type { Alarm } from "../../models/Alarm";
import type { PrayerConfig } from "../../models/PrayerConfig";
import type { Occurrence } from "../platform/Notifier";
import { computePrayerTimes } from "../prayer/computePrayerTimes";
import { HOUR_MS, MINUTE_MS } from "../time/units";
import { toEpochMs } from "../time/zonedTime";
import { createRepeatOccurrence, hasRung } from "./lastRing";
import { listMatchingDates, listUpcomingDates, type PlanningWindow } from "./planningWindow";
import { createLocalOccurrence, createScheduledAlarmId } from "./scheduleIds";

/** Only the date line repeats a local time this much later. The sleeper then needs a second ring. */
const MIN_REPEAT_DELAY_MS = 12 * HOUR_MS;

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

/** Lists the upcoming occurrences of the alarm's time and days. */
export function listRuleOccurrences(alarm: Alarm, calendar: AlarmCalendar): DatedOccurrence[] {
  return alarm.isFajr
    ? listFajrOccurrences(alarm, calendar)
    : listFixedTimeOccurrences(alarm, calendar);
}

/** Omits the first of `ruleOccurrences` if it has rung, unless it must ring again. */
export function applyLastRing(
  { days, lastRing }: Alarm,
  ruleOccurrences: DatedOccurrence[],
  { nowMs, timeZone }: PlanningWindow,
): DatedOccurrence[] {
  const [first] = ruleOccurrences;
  if (!first || !lastRing || !hasRung(first.occurrence, lastRing, nowMs)) return ruleOccurrences;

  const laterOccurrences = ruleOccurrences.slice(1);
  const delayMs = getOccurrenceEpochMs(first.occurrence, timeZone) - lastRing.dueAtMs;
  const isDateRepeated = days.length > 0 && delayMs >= MIN_REPEAT_DELAY_MS;
  if (!isDateRepeated && !lastRing.isRepeatRequested) return laterOccurrences;

  const occurrence = createRepeatOccurrence(first.occurrence, lastRing);
  return [{ ...first, occurrence }, ...laterOccurrences];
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
