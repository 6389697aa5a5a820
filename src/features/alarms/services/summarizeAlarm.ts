import {
  type AlarmCalendar,
  applyLastRing,
  getOccurrenceEpochMs,
  isRingingOnDate,
  listRuleOccurrences,
} from "../../../core/scheduling/alarmOccurrences";
import { createPlanningWindow } from "../../../core/scheduling/planningWindow";
import { compareTimes } from "../../../core/time/localTime";
import { toLocalTime } from "../../../core/time/zonedTime";
import type { Alarm } from "../../../models/Alarm";
import type { PrayerConfig } from "../../../models/PrayerConfig";

// A weekly alarm's next ring can follow one fired and one skipped occurrence.
const SUMMARY_DAY_COUNT = 16;

export interface AlarmSummary {
  alarm: Alarm;
  /** HH:mm. Null for a Fajr alarm without a location. */
  time: string | null;
  /** Null while the alarm is off. */
  nextRing: { date: string; epochMs: number } | null;
  /** The skipped date, until it has passed. */
  pendingSkipDate: string | null;
}

export function createAlarmCalendar(
  nowMs: number,
  timeZone: string,
  prayerConfig: PrayerConfig | null,
): AlarmCalendar {
  return { window: createPlanningWindow(nowMs, timeZone, SUMMARY_DAY_COUNT), prayerConfig };
}

function summarizeAlarm(alarm: Alarm, calendar: AlarmCalendar): AlarmSummary {
  const { timeZone } = calendar.window;
  const candidates = applyLastRing(alarm, listRuleOccurrences(alarm, calendar), calendar.window);
  const next = candidates.find(({ date }) => isRingingOnDate(alarm, date));
  const displayed = next ?? candidates[0];
  if (displayed === undefined) return { alarm, time: null, nextRing: null, pendingSkipDate: null };

  const epochMs = getOccurrenceEpochMs(displayed.occurrence, timeZone);
  const isSkipPending =
    next !== undefined && candidates.some(({ date }) => date === alarm.skippedDate);
  return {
    alarm,
    time: alarm.isFajr ? toLocalTime(epochMs, timeZone) : alarm.time,
    nextRing: next ? { date: next.date, epochMs } : null,
    pendingSkipDate: isSkipPending ? alarm.skippedDate : null,
  };
}

export function hasNextRing(alarm: Alarm, calendar: AlarmCalendar): boolean {
  return summarizeAlarm(alarm, calendar).nextRing !== null;
}

/** Returns the summaries by time of day, and the one that rings first. */
export function summarizeAlarms(
  alarms: Alarm[],
  calendar: AlarmCalendar,
): { summaries: AlarmSummary[]; earliest: AlarmSummary | undefined } {
  const summaries = alarms.map((alarm) => summarizeAlarm(alarm, calendar));
  const earliestMs = Math.min(...summaries.map(({ nextRing }) => nextRing?.epochMs ?? Infinity));

  return {
    summaries: summaries.sort((left, right) =>
      compareTimes(left.time ?? "00:00", right.time ?? "00:00"),
    ),
    earliest: summaries.find(({ nextRing }) => nextRing?.epochMs === earliestMs),
  };
}
