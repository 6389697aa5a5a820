import {
  type AlarmCalendar,
  getOccurrenceEpochMs,
  listRuleOccurrences,
} from "../../../core/scheduling/alarmOccurrences";
import { findNextOccurrence } from "../../../core/scheduling/findNextOccurrence";
import { type AlarmTemplate, createDefaultAlarm } from "../../../models/Alarm";

/** Returns when an alarm with `template` would ring, or null for Fajr without a location. */
export function findFirstRingMs(template: AlarmTemplate, calendar: AlarmCalendar): number | null {
  const { nowMs, timeZone } = calendar.window;
  if (!template.isFajr) return findNextOccurrence(template, nowMs, timeZone);

  const [first] = listRuleOccurrences({ ...createDefaultAlarm("draft"), ...template }, calendar);
  return first ? getOccurrenceEpochMs(first.occurrence, timeZone) : null;
}
