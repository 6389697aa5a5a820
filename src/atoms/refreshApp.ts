import { loadInterfaceLanguage } from "./localization";
import type { Services } from "./Services";
import { unreadableKeysAtom } from "./storageStatus";
import { refreshSystemSettings } from "./system";

/** Rereads the phone's settings, retries the keys that failed to load, and replans. */
export async function refreshApp(services: Services): Promise<void> {
  const { store, storedAtoms } = services;
  refreshSystemSettings(services);

  const unreadableKeys = store.get(unreadableKeysAtom);
  const unreadableAtoms = storedAtoms.filter(({ key }) => unreadableKeys.includes(key));
  await Promise.all(unreadableAtoms.map((storedAtom) => storedAtom.hydrate(services)));

  await loadInterfaceLanguage(services);
  await services.syncSchedule();
}
