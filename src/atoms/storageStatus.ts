import { atom } from "jotai";

/** Keys whose last read failed. Their atoms hold fallback values, so writing them is refused. */
export const unreadableKeysAtom = atom<string[]>([]);

/** Keys that have invalid records in quarantine. */
export const quarantinedKeysAtom = atom<string[]>([]);
