import { missedOccurrencesAtom } from "../../../atoms/alarms";
import type { Services } from "../../../atoms/Services";
import { quarantinedKeysAtom } from "../../../atoms/storageStatus";

export async function dismissMissedOccurrences({ ringer, store }: Services): Promise<void> {
  await Promise.all(store.get(missedOccurrencesAtom).map(({ id }) => ringer.stopRinging(id)));
}

/** Deletes the damaged records, after which `syncSchedule` cancels their system alarms. */
export async function discardQuarantinedRecords({ documents, store }: Services): Promise<void> {
  await Promise.all(store.get(quarantinedKeysAtom).map((key) => documents.discardQuarantine(key)));
  store.set(quarantinedKeysAtom, []);
}
