import { unreadableKeysAtom } from "../../../../atoms/storageStatus";
import { wakeRecordAtom, wakeRunnerAtom } from "../../../../atoms/wake";
import { createSerialQueue } from "../../../../core/async/createSerialQueue";
import type { Unsubscribe } from "../../../../core/platform/events";
import { readFiredOccurrences } from "../../../../core/scheduling/readFiredOccurrences";
import type { DispatchWakeEvent } from "../../../../core/wake/WakeEvent";
import type { WakeServices } from "../WakeServices";
import { createRetrier } from "./createRetrier";
import { createWakeRunner } from "./createWakeRunner";

function watchRecordRecovery({ store }: WakeServices, dispatch: DispatchWakeEvent): Unsubscribe {
  const isUnreadable = (): boolean => store.get(unreadableKeysAtom).includes(wakeRecordAtom.key);
  let wasUnreadable = isUnreadable();

  return store.sub(unreadableKeysAtom, () => {
    if (!wasUnreadable || isUnreadable()) return;
    wasUnreadable = false;
    dispatch({ type: "recordRecovered", record: store.get(wakeRecordAtom) });
  });
}

/** Connects the runner to the phone. Resolves once a ring in progress is ready to render. */
export async function startWakeRunner(services: WakeServices): Promise<Unsubscribe> {
  const { lifecycle, logError, ringer, store } = services;
  const controller = new AbortController();
  const { signal } = controller;
  const dispatch = createWakeRunner(services, signal);
  // Listings are serialized, because an older one could bring back a ring that has ended.
  const enqueueListing = createSerialQueue();

  async function listOccurrences(): Promise<void> {
    dispatch({ type: "occurrencesListed", occurrences: await readFiredOccurrences(ringer) });
  }

  const attemptListing = createRetrier(() => enqueueListing(listOccurrences), {
    logError,
    operationName: "Listing the fired occurrences",
    signal,
  });

  store.set(wakeRunnerAtom, { dispatch });
  const subscriptions = [
    watchRecordRecovery(services, dispatch),
    ringer.addFiredListener(attemptListing),
    lifecycle.addForegroundListener((isForeground) => {
      dispatch({ type: "tick" });
      if (isForeground) void attemptListing();
    }),
  ];

  // The listing comes first, so that a stored session whose ring is over starts no call.
  await attemptListing();
  dispatch({ type: "launched" });

  return () => {
    controller.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
