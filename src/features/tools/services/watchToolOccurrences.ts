import type { Services } from "../../../atoms/Services";
import { eventListAtom, ringingToolOccurrencesAtom, timerListAtom } from "../../../atoms/tools";
import { withTimeout } from "../../../core/async/withTimeout";
import { combineSubscriptions, type Unsubscribe } from "../../../core/platform/events";
import type { FiredOccurrence } from "../../../core/platform/Ringer";
import { getEventOccurrence } from "../../../core/tools/events";
import { finishCountdown, getTimerOccurrenceId } from "../../../core/tools/timers";
import { updateRecords } from "./updateRecords";

/** The first render waits for the first listing. */
const LISTING_TIMEOUT_MS = 3_000;

async function markRecordsAsFired(
  services: Services,
  occurrences: FiredOccurrence[],
): Promise<void> {
  const dueAtMsById = new Map(occurrences.map(({ id, dueAtMs }) => [id, dueAtMs]));
  try {
    await updateRecords(services, timerListAtom, (timer) =>
      dueAtMsById.has(getTimerOccurrenceId(timer)) ? finishCountdown(timer) : timer,
    );
    await updateRecords(services, eventListAtom, (event) => {
      const occurrenceId = getEventOccurrence(event).id;
      const dueAtMs = dueAtMsById.get(occurrenceId);
      return dueAtMs === undefined ? event : { ...event, lastRing: { occurrenceId, dueAtMs } };
    });
  } catch (error) {
    services.logError("Recording the fired timers and events failed", error);
  }
}

/** Publishes the ringing timers and events. The system's Stop button can remove one at any time. */
export async function watchToolOccurrences(services: Services): Promise<Unsubscribe> {
  const { lifecycle, logError, ringer, store } = services;

  async function readOccurrences(): Promise<void> {
    try {
      const occurrences = await withTimeout(
        ringer.listFiredOccurrences(),
        LISTING_TIMEOUT_MS,
        "listFiredOccurrences",
      );
      const ringing = occurrences.filter(
        ({ kind, status }) => (kind === "timer" || kind === "event") && status === "ringing",
      );
      store.set(ringingToolOccurrencesAtom, ringing);
      void markRecordsAsFired(services, ringing);
    } catch (error) {
      logError("Listing the ringing timers and events failed", error);
    }
  }

  const subscriptions = [
    ringer.addFiredListener(readOccurrences),
    lifecycle.addForegroundListener(readOccurrences),
  ];
  await readOccurrences();
  return combineSubscriptions(subscriptions);
}
