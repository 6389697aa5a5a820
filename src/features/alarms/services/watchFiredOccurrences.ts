import { alarmListAtom, missedOccurrencesAtom } from "../../../atoms/alarms";
import type { Services } from "../../../atoms/Services";
import type { Unsubscribe } from "../../../core/platform/events";
import type { FiredOccurrence } from "../../../core/platform/Ringer";
import { parseRecordId } from "../../../core/scheduling/scheduleIds";
import type { Alarm } from "../../../models/Alarm";

function recordLastOccurrence(alarm: Alarm, occurrences: FiredOccurrence[]): Alarm {
  const last = occurrences
    .filter(({ scheduledAlarmId }) => parseRecordId("alarm", scheduledAlarmId) === alarm.id)
    .filter(({ status }) => status !== "missed")
    .at(-1);
  if (last === undefined || last.dueAtMs === alarm.lastRing?.dueAtMs) return alarm;
  return { ...alarm, lastRing: { occurrenceId: last.id, dueAtMs: last.dueAtMs } };
}

/** Records each alarm's last fired occurrence, and publishes the missed ones for Home. */
export function watchFiredOccurrences(services: Services): Unsubscribe {
  const { logError, ringer, store } = services;

  async function readOccurrences(): Promise<void> {
    try {
      const occurrences = await ringer.listFiredOccurrences();
      store.set(
        missedOccurrencesAtom,
        occurrences.filter(({ status }) => status === "missed"),
      );

      const alarms = store.get(alarmListAtom);
      const updatedAlarms = alarms.map((alarm) => recordLastOccurrence(alarm, occurrences));
      if (updatedAlarms.some((alarm, index) => alarm !== alarms[index])) {
        await alarmListAtom.update(services, () => updatedAlarms);
      }
    } catch (error) {
      logError("Recording the fired occurrences failed", error);
    }
  }

  void readOccurrences();
  return ringer.addFiredListener(readOccurrences);
}
