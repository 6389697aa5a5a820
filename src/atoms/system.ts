import { atom } from "jotai";

import type { Services } from "./Services";

export const timeZoneAtom = atom("UTC");
export const firstWeekdayAtom = atom(1);
export const systemUses24HourClockAtom = atom(true);
export const systemLanguageTagsAtom = atom<string[]>([]);
export const isForegroundAtom = atom(false);

/** Copies the phone's settings into atoms. They can change at any time. */
export function refreshSystemSettings({ clock, deviceLocale, lifecycle, store }: Services): void {
  store.set(timeZoneAtom, clock.getTimeZone());
  store.set(firstWeekdayAtom, deviceLocale.getFirstWeekday());
  store.set(systemUses24HourClockAtom, deviceLocale.uses24HourClock());
  store.set(systemLanguageTagsAtom, deviceLocale.getLanguageTags());
  store.set(isForegroundAtom, lifecycle.isForeground());
}
