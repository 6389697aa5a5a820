import type { OneOffEvent } from "../../models/OneOffEvent";
import type { LocalOccurrence } from "../platform/Notifier";
import { getRungOccurrenceId } from "../scheduling/getRungOccurrenceId";
import type { PlanningWindow } from "../scheduling/planningWindow";
import { createLocalOccurrence, createScheduledAlarmId } from "../scheduling/scheduleIds";
import { addDaysToDate } from "../time/localDate";
import { addMinutesToTime, splitTime } from "../time/timeDraft";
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
  return (
    getEventOccurrence(event).id !== getRungOccurrenceId(event.lastRing, window.nowMs) &&
    window.isUpcoming(event.date, event.time)
  );
}

function getWallClockMs({ date, time }: OneOffEvent): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Each list starts with the event that is nearest to now. */
export function partitionEvents(
  events: OneOffEvent[],
  window: PlanningWindow,
): Record<"upcoming" | "past", OneOffEvent[]> {
  const sorted = [...events].sort((left, right) => getWallClockMs(left) - getWallClockMs(right));
  const upcoming = sorted.filter((event) => isEventUpcoming(event, window));
  return { upcoming, past: sorted.filter((event) => !upcoming.includes(event)).reverse() };
}
