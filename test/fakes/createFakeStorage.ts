import { serializeDocument } from "../../src/core/storage/envelope";

export function createFakeStorage(documents: Record<string, unknown> = {}) {
  const items = new Map(
    Object.entries(documents).map(([key, data]) => [key, serializeDocument(data)]),
  );

  return {
    items,
    /** Returns the data of a key, without its version. */
    getDocument: (key: string) => JSON.parse(items.get(key) ?? "{}").data,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}
