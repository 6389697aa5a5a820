import type { OneOffEvent } from "../../models/OneOffEvent";
import type { LocalOccurrence } from "../platform/Notifier";
import { hasRung } from "../scheduling/lastRing";
import type { PlanningWindow } from "../scheduling/planningWindow";
import { createLocalOccurrence, createScheduledAlarmId } from "../scheduling/scheduleIds";
import { addDaysToDate } from "../time/localDate";
import { addMinutesToTime, compareTimes, splitTime } from "../time/localTime";
import { toLocalTime } from "../time/zonedTime";

/** Returns an event at the next full hour. */
export function createDefaultEvent(
  id: string,
  { nowMs, timeZone, today }: PlanningWindow,
): OneOffEvent {
  const currentTime = toLocalTime(nowMs, timeZone);
  const time = addMinutesToTime(currentTime, 60 - splitTime(currentTime).minute);
  const date = time > currentTime ? today : addDaysToDate(today, 1);
  return { id, label: "", date, time, lastRing: null };
}

export function getEventOccurrence({ id, date, time }: OneOffEvent): LocalOccurrence {
  return createLocalOccurrence(createScheduledAlarmId("event", id), date, time);
}

export function isEventUpcoming(event: OneOffEvent, window: PlanningWindow): boolean {
  const { date, time, lastRing } = event;
  if (lastRing !== null && hasRung(getEventOccurrence(event), lastRing, window.nowMs)) return false;
  return window.isUpcoming(date, time);
}

function compareEvents(left: OneOffEvent, right: OneOffEvent): number {
  return Date.parse(left.date) - Date.parse(right.date) || compareTimes(left.time, right.time);
}

/** Each list starts with the event that is nearest to now. */
export function partitionEvents(
  events: OneOffEvent[],
  window: PlanningWindow,
): Record<"upcoming" | "past", OneOffEvent[]> {
  const sorted = [...events].sort(compareEvents);
  const upcoming = sorted.filter((event) => isEventUpcoming(event, window));
  return { upcoming, past: sorted.filter((event) => !upcoming.includes(event)).reverse() };
}
