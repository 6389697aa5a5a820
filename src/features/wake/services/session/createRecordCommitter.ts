import { wakeRecordAtom, wakeStateAtom } from "../../../../atoms/wake";
import { createSerialQueue } from "../../../../core/async/createSerialQueue";
import { withTimeout } from "../../../../core/async/withTimeout";
import type { DispatchWakeEvent } from "../../../../core/wake/WakeEvent";
import { toWakeRecord } from "../../../../core/wake/WakeState";
import type { WakeServices } from "../WakeServices";
import { createRetrier } from "./createRetrier";

/** Bounds how long slow storage can keep a finished ring sounding. */
const MAX_WRITE_WAIT_MS = 500;
const STOP_TIMEOUT_MS = 3_000;

/**
 * Returns the `commitRecord` effect. The write precedes `stopRinging`, so a crash between the two
 * either rings again or finds the Morning in the record. Each step is idempotent and retried.
 */
export function createRecordCommitter(
  services: WakeServices,
  { dispatch, signal }: { dispatch: DispatchWakeEvent; signal: AbortSignal },
): () => Promise<void> {
  const { logError, morningHistory, ringer, store } = services;
  const enqueueSave = createSerialQueue();

  async function stopEndedOccurrences(): Promise<void> {
    const stops = store.get(wakeStateAtom).endedOccurrenceIds.map((id) => ringer.stopRinging(id));
    await withTimeout(Promise.all(stops), STOP_TIMEOUT_MS, "stopRinging");
  }

  async function saveUnsavedMornings(): Promise<void> {
    for (const morning of store.get(wakeStateAtom).unsavedMornings) {
      await morningHistory.saveMorning(morning);
      dispatch({ type: "morningSaved", morning });
    }
  }

  const attemptWrite = createRetrier(
    () => wakeRecordAtom.update(services, () => toWakeRecord(store.get(wakeStateAtom))),
    { logError, operationName: "Writing the wake record", signal },
  );
  const attemptStop = createRetrier(stopEndedOccurrences, {
    logError,
    operationName: "Stopping a ring",
    signal,
  });
  const attemptSave = createRetrier(() => enqueueSave(saveUnsavedMornings), {
    logError,
    operationName: "Saving a Morning",
    signal,
  });

  return async function commitRecord() {
    await new Promise<void>((resolve) => {
      setTimeout(resolve, MAX_WRITE_WAIT_MS);
      void attemptWrite().then(resolve);
    });
    await Promise.all([attemptStop(), attemptSave()]);
  };
}
