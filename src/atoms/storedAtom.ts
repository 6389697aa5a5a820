import { type Atom, atom, type createStore, type PrimitiveAtom } from "jotai";

import type { AppDependencies } from "../core/platform/AppDependencies";
import type { DocumentStore } from "../core/storage/createDocumentStore";
import type { DocumentDefinition } from "../core/storage/documents";
import { unreadableKeysAtom } from "./storageStatus";

interface StorageServices extends Pick<AppDependencies, "logError"> {
  documents: DocumentStore;
  store: ReturnType<typeof createStore>;
}

/** The operations of a stored atom that do not depend on the type of its value. */
export interface AnyStoredAtom extends Atom<unknown> {
  key: string;
  /** Loads the stored value, once. A failure is reported through `unreadableKeysAtom`. */
  hydrate(services: StorageServices): Promise<void>;
  /** Removes the stored value and restores the default. */
  erase(services: StorageServices): Promise<void>;
}

export interface StoredAtom<T> extends Atom<T>, Omit<AnyStoredAtom, keyof Atom<unknown>> {
  /** Sets the value at once, then writes it. If the write fails, it rolls back and rejects. */
  update(services: StorageServices, updateValue: (value: T) => T): Promise<void>;
}

/** Creates a synchronous, read-only atom that mirrors one storage key. */
export function createStoredAtom<T>(document: DocumentDefinition<T>): StoredAtom<T> {
  const { key, defaultValue, fallbackValue } = document;
  const currentAtom: PrimitiveAtom<T> = atom(defaultValue);
  const committedAtom: PrimitiveAtom<T> = atom(defaultValue);
  const isLoadedAtom = atom(false);

  function setLoadedValue({ store }: StorageServices, value: T): void {
    store.set(isLoadedAtom, true);
    store.set(committedAtom, value);
    store.set(currentAtom, value);
    store.set(unreadableKeysAtom, (keys) => keys.filter((other) => other !== key));
  }

  async function hydrate(services: StorageServices): Promise<void> {
    const { documents, logError, store } = services;
    // Retries can overlap. Once one has succeeded, a later result may be older than the atom.
    try {
      const value = await documents.read(document);
      if (!store.get(isLoadedAtom)) setLoadedValue(services, value);
    } catch (error) {
      logError(`Reading key "${key}" failed`, error);
      if (store.get(isLoadedAtom)) return;
      store.set(unreadableKeysAtom, (keys) => [...new Set([...keys, key])]);
      store.set(currentAtom, fallbackValue);
    }
  }

  async function erase(services: StorageServices): Promise<void> {
    await services.documents.remove(key);
    setLoadedValue(services, defaultValue);
  }

  async function update(
    { documents, store }: StorageServices,
    updateValue: (value: T) => T,
  ): Promise<void> {
    if (store.get(unreadableKeysAtom).includes(key)) {
      throw new Error(`Key "${key}" cannot be written, because reading it failed`);
    }
    const value = updateValue(store.get(currentAtom));
    // The write is queued first, so that it precedes any write that a subscriber starts.
    const write = documents.write(document, value);
    store.set(currentAtom, value);
    try {
      await write;
      store.set(committedAtom, value);
    } catch (error) {
      const isLatestUpdate = store.get(currentAtom) === value;
      if (isLatestUpdate) store.set(currentAtom, store.get(committedAtom));
      throw error;
    }
  }

  return Object.assign(
    atom((get) => get(currentAtom)),
    { key, hydrate, erase, update },
  );
}
