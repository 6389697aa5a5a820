import type { Services } from "../../../atoms/Services";
import { quarantinedKeysAtom } from "../../../atoms/storageStatus";
import { readFiredOccurrences } from "../../../core/scheduling/readFiredOccurrences";

export async function dismissMissedOccurrences({ ringer }: Services): Promise<void> {
  const missed = (await readFiredOccurrences(ringer)).filter(({ status }) => status === "missed");
  await Promise.all(missed.map(({ id }) => ringer.stopRinging(id)));
}

/** Deletes the damaged records, after which `syncSchedule` cancels their system alarms. */
export async function discardQuarantinedRecords({ documents, store }: Services): Promise<void> {
  await Promise.all(store.get(quarantinedKeysAtom).map((key) => documents.discardQuarantine(key)));
  store.set(quarantinedKeysAtom, []);
}
