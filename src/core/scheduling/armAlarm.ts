import type { Alarm } from "../../models/Alarm";
import { type AlarmCalendar, listRuleOccurrences } from "./alarmOccurrences";
import { hasRung } from "./lastRing";

/** Lets the next occurrence ring even if it has rung. Returns `alarm` itself if it has not. */
export function requestRepeat(alarm: Alarm, calendar: AlarmCalendar): Alarm {
  const { lastRing } = alarm;
  const [next] = listRuleOccurrences(alarm, calendar);
  if (!next || !lastRing || !hasRung(next.occurrence, lastRing, calendar.window.nowMs))
    return alarm;
  return { ...alarm, lastRing: { ...lastRing, isRepeatRequested: true } };
}

/** Switches `alarm` on for its next occurrence. A one-time alarm stores that occurrence's date. */
export function armAlarm(alarm: Alarm, calendar: AlarmCalendar): Alarm {
  const [next] = alarm.days.length === 0 ? listRuleOccurrences(alarm, calendar) : [];
  return {
    ...requestRepeat(alarm, calendar),
    enabled: true,
    skippedDate: null,
    date: next?.date ?? null,
  };
}
