import { createStore } from "jotai";

import { progressAtom } from "../../src/atoms/progress";
import { quarantinedKeysAtom } from "../../src/atoms/storageStatus";
import type { KeyValueStorage } from "../../src/core/platform/KeyValueStorage";
import { createDocumentStore } from "../../src/core/storage/createDocumentStore";

/** Loads the progress from `storage` into a new store, as a launch of the app does. */
export async function startHistoryServices(storage: KeyValueStorage) {
  const store = createStore();
  const documents = createDocumentStore(storage, (key) =>
    store.set(quarantinedKeysAtom, (keys) => [...keys, key]),
  );
  const services = { documents, logError: () => undefined, store };
  await progressAtom.hydrate(services);
  return services;
}
