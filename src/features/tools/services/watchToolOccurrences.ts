import { updateListRecords } from "../../../atoms/recordLists";
import type { Services } from "../../../atoms/Services";
import { eventListAtom, ringingToolOccurrencesAtom, timerListAtom } from "../../../atoms/tools";
import type { Unsubscribe } from "../../../core/platform/events";
import type { FiredOccurrence } from "../../../core/platform/Ringer";
import { updateLastRing } from "../../../core/scheduling/lastRing";
import { readFiredOccurrences } from "../../../core/scheduling/readFiredOccurrences";
import { getEventOccurrence } from "../../../core/tools/events";
import { finishCountdown, getTimerOccurrenceId } from "../../../core/tools/timers";

async function recordRings(services: Services, occurrences: FiredOccurrence[]): Promise<void> {
  const { clock, logError } = services;
  const occurrencesById = new Map(occurrences.map((occurrence) => [occurrence.id, occurrence]));
  try {
    await Promise.all([
      updateListRecords(services, timerListAtom, (timer) =>
        occurrencesById.has(getTimerOccurrenceId(timer)) ? finishCountdown(timer) : timer,
      ),
      updateListRecords(services, eventListAtom, (event) =>
        updateLastRing(event, occurrencesById.get(getEventOccurrence(event).id), clock.getNowMs()),
      ),
    ]);
  } catch (error) {
    logError("Recording the fired timers and events failed", error);
  }
}

/** Publishes the ringing timers and events. It does not wait for storage, and never rejects. */
export async function refreshToolOccurrences(services: Services): Promise<void> {
  const { logError, ringer, store } = services;
  try {
    const ringing = (await readFiredOccurrences(ringer)).filter(
      ({ kind, status }) => (kind === "timer" || kind === "event") && status === "ringing",
    );
    store.set(ringingToolOccurrencesAtom, ringing);
    void recordRings(services, ringing);
  } catch (error) {
    logError("Listing the ringing timers and events failed", error);
  }
}

/** Resolves once a ring in progress is ready to render. The system's Stop button can end one. */
export async function watchToolOccurrences(services: Services): Promise<Unsubscribe> {
  const unsubscribe = services.ringer.addFiredListener(() => refreshToolOccurrences(services));
  await refreshToolOccurrences(services);
  return unsubscribe;
}
