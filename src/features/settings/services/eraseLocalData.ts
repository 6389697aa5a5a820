import { applyLayoutDirection } from "../../../atoms/localization";
import { liveQuotaAtom } from "../../../atoms/premium";
import { refreshApp } from "../../../atoms/refreshApp";
import { syncScheduleOrThrow } from "../../../atoms/schedule";
import type { Services } from "../../../atoms/Services";
import { installationAtom, userSettingsAtom } from "../../../atoms/settings";
import { snackbarMessageAtom } from "../../../atoms/snackbar";
import { quarantinedKeysAtom } from "../../../atoms/storageStatus";
import { hasPendingWakeAtom } from "../../../atoms/wake";
import { dismissMissedOccurrences } from "../../alarms";

/** Erasing these would restart the trial or the daily call limit. */
const RETAINED_KEYS = [installationAtom.key, liveQuotaAtom.key];

export async function eraseLocalData(services: Services): Promise<void> {
  const { documents, store, storedAtoms } = services;
  // An alarm can ring while the confirmation is open.
  if (store.get(hasPendingWakeAtom)) {
    throw new Error("Local data cannot be erased while a ring or a proof is pending");
  }
  // Its Undo action would restore an erased record.
  store.set(snackbarMessageAtom, null);

  // The settings go last: erasing them opens onboarding, where a failure could not be retried.
  const deferredKeys = [...RETAINED_KEYS, userSettingsAtom.key];
  const keys = (await documents.listKeys()).filter((key) => !deferredKeys.includes(key));

  await Promise.all(
    keys.map(
      (key) =>
        storedAtoms.find((storedAtom) => storedAtom.key === key)?.erase(services) ??
        documents.remove(key),
    ),
  );
  store.set(quarantinedKeysAtom, []);
  await syncScheduleOrThrow(services);
  await dismissMissedOccurrences(services);
  await userSettingsAtom.erase(services);
  await refreshApp(services);
  applyLayoutDirection(services);
}
