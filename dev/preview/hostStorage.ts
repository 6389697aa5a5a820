import type { KeyValueStorage } from "../../src/core/platform/KeyValueStorage";

const HOST_PREFIX = "host/";

/** Reads state of the simulated phone, such as its clock, which survives a page reload. */
export function readHostState<T>(name: string): T | undefined {
  return JSON.parse(localStorage.getItem(HOST_PREFIX + name) ?? "null") ?? undefined;
}

export function writeHostState(name: string, value: unknown): void {
  localStorage.setItem(HOST_PREFIX + name, JSON.stringify(value));
}

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage).filter((key) => !key.startsWith(HOST_PREFIX)),
};
