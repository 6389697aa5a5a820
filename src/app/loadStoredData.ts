import { loadInterfaceLanguage } from "../atoms/localization";
import type { Services } from "../atoms/Services";
import { quarantinedKeysAtom } from "../atoms/storageStatus";
import { refreshSystemSettings } from "../atoms/system";

async function loadQuarantinedKeys({ documents, logError, store }: Services): Promise<void> {
  try {
    const storedKeys = await documents.listQuarantinedKeys();
    store.set(quarantinedKeysAtom, (keys) => [...new Set([...keys, ...storedKeys])]);
  } catch (error) {
    logError("Listing the quarantined keys failed", error);
  }
}

/** Never rejects, and takes at most one storage timeout, because a ring screen waits for it. */
export async function loadStoredData(services: Services): Promise<void> {
  refreshSystemSettings(services);
  await Promise.all([
    ...services.storedAtoms.map((storedAtom) => storedAtom.hydrate(services)),
    loadQuarantinedKeys(services),
  ]);
  await loadInterfaceLanguage(services);
}
