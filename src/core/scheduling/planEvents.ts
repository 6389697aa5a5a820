import type { OneOffEvent } from "../../models/OneOffEvent";
import type { ScheduledAlarm } from "../platform/Notifier";
import { getEventOccurrence, isEventUpcoming } from "../tools/events";
import { getEventTitle } from "../tools/titles";
import type { PlanContext } from "./planContext";
import { createScheduledAlarmId } from "./scheduleIds";
import { createLoudStage } from "./soundStages";

export function planEvents(events: OneOffEvent[], context: PlanContext): ScheduledAlarm[] {
  const { createTexts, formatter, settings, t, window } = context;

  return events
    .filter((event) => isEventUpcoming(event, window))
    .map((event) => ({
      id: createScheduledAlarmId("event", event.id),
      kind: "event",
      texts: createTexts(getEventTitle(t, event), formatter.formatTime(event.time)),
      stages: [createLoudStage("timer", settings)],
      occurrences: [getEventOccurrence(event)],
    }));
}
