import { alarmListAtom, missedOccurrencesAtom } from "../../../atoms/alarms";
import { updateListRecords } from "../../../atoms/recordLists";
import type { Services } from "../../../atoms/Services";
import type { FiredOccurrence } from "../../../core/platform/Ringer";
import { isPremature, updateLastRing } from "../../../core/scheduling/lastRing";
import { readFiredOccurrences } from "../../../core/scheduling/readFiredOccurrences";
import { createScheduledAlarmId } from "../../../core/scheduling/scheduleIds";

function findLastRing(
  alarmId: string,
  occurrences: FiredOccurrence[],
): FiredOccurrence | undefined {
  const id = createScheduledAlarmId("alarm", alarmId);
  return occurrences
    .filter(({ scheduledAlarmId, status }) => scheduledAlarmId === id && status !== "missed")
    .at(-1);
}

/** Stores each alarm's last ring, and publishes the missed occurrences for Home. Never rejects. */
export async function recordFiredOccurrences(services: Services): Promise<void> {
  const { clock, logError, ringer, store } = services;
  try {
    const occurrences = await readFiredOccurrences(ringer);
    const nowMs = clock.getNowMs();
    store.set(
      missedOccurrencesAtom,
      occurrences.filter((fired) => fired.status === "missed" && !isPremature(fired, nowMs)),
    );
    await updateListRecords(services, alarmListAtom, (alarm) =>
      updateLastRing(alarm, findLastRing(alarm.id, occurrences), nowMs),
    );
  } catch (error) {
    logError("Recording the fired occurrences failed", error);
  }
}
