import { z } from "zod";

import { createSerialQueue } from "../async/createSerialQueue";
import { withTimeout } from "../async/withTimeout";
import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { defineCollection, type DocumentDefinition } from "./documents";
import { deserializeDocument, serializeDocument } from "./envelope";

const QUARANTINE_PREFIX = "quarantine/";
const STORAGE_TIMEOUT_MS = 5_000;

/** The only path to storage. Operations on one key run in the order of their calls. */
export interface DocumentStore {
  /** Moves invalid records to a quarantine key and resolves with the valid ones. */
  read<T>(document: DocumentDefinition<T>): Promise<T>;
  write<T>(document: DocumentDefinition<T>, value: T): Promise<void>;
  /** Reads and writes as one operation, and resolves with the written value. */
  update<T>(document: DocumentDefinition<T>, updateValue: (value: T) => T): Promise<T>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
  /** Lists the keys that have records in quarantine. */
  listQuarantinedKeys(): Promise<string[]>;
  discardQuarantine(key: string): Promise<void>;
}

export function createDocumentStore(
  storage: KeyValueStorage,
  onQuarantine: (key: string) => void,
): DocumentStore {
  const queuesByKey = new Map<string, ReturnType<typeof createSerialQueue>>();

  function runExclusive<T>(key: string, operation: () => Promise<T>): Promise<T> {
    const enqueue = queuesByKey.get(key) ?? createSerialQueue();
    queuesByKey.set(key, enqueue);
    return enqueue(() => withTimeout(operation(), STORAGE_TIMEOUT_MS, `Access to key "${key}"`));
  }

  async function appendToQuarantine(key: string, records: unknown[]): Promise<void> {
    const quarantine = defineCollection(QUARANTINE_PREFIX + key, z.unknown());
    const text = (await storage.getItem(quarantine.key)) ?? serializeDocument([]);
    const { value, invalidRecords } = deserializeDocument(quarantine, text);
    await storage.setItem(
      quarantine.key,
      serializeDocument([...value, ...invalidRecords, ...records]),
    );
  }

  async function readValue<T>(document: DocumentDefinition<T>): Promise<T> {
    const text = await storage.getItem(document.key);
    if (text === null) return document.defaultValue;

    const { value, invalidRecords } = deserializeDocument(document, text);
    if (invalidRecords.length > 0) {
      await appendToQuarantine(document.key, invalidRecords);
      await storage.setItem(document.key, serializeDocument(value));
      onQuarantine(document.key);
    }
    return value;
  }

  function listKeys(): Promise<string[]> {
    return withTimeout(storage.getAllKeys(), STORAGE_TIMEOUT_MS, "getAllKeys");
  }

  function removeKey(key: string): Promise<void> {
    return runExclusive(key, () => storage.removeItem(key));
  }

  return {
    read: (document) => runExclusive(document.key, () => readValue(document)),
    write: ({ key }, value) =>
      runExclusive(key, () => storage.setItem(key, serializeDocument(value))),
    update: (document, updateValue) =>
      runExclusive(document.key, async () => {
        const value = updateValue(await readValue(document));
        await storage.setItem(document.key, serializeDocument(value));
        return value;
      }),
    remove: removeKey,
    listKeys,
    async listQuarantinedKeys() {
      const keys = await listKeys();
      return keys
        .filter((key) => key.startsWith(QUARANTINE_PREFIX))
        .map((key) => key.slice(QUARANTINE_PREFIX.length));
    },
    discardQuarantine: (key) => removeKey(QUARANTINE_PREFIX + key),
  };
}
