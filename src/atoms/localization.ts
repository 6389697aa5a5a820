import { getLocale, INTERFACE_LOCALE_TAGS, LOCALE_TAGS } from "@wakeline/common/locales/locales";
import { resolveLocale } from "@wakeline/common/locales/resolveLocale";
import { atom } from "jotai";

import { createFormatter } from "../core/i18n/createFormatter";
import { createI18n } from "../core/i18n/createI18n";
import { createDigitLocalizer } from "../core/i18n/digits";
import { loadTranslation } from "../core/i18n/loadTranslation";
import type { Services } from "./Services";
import { userSettingsAtom } from "./settings";
import { firstWeekdayAtom, systemLanguageTagsAtom, systemUses24HourClockAtom } from "./system";

export const interfaceLocaleAtom = atom((get) => {
  const { locale } = get(userSettingsAtom);
  return resolveLocale(
    locale === null ? get(systemLanguageTagsAtom) : [locale],
    INTERFACE_LOCALE_TAGS,
  );
});

export const callLocaleAtom = atom((get) =>
  resolveLocale([get(userSettingsAtom).callLocale ?? get(interfaceLocaleAtom)], LOCALE_TAGS),
);

export const uses24HourClockAtom = atom((get) => {
  const { timeFormat } = get(userSettingsAtom);
  return timeFormat === "system" ? get(systemUses24HourClockAtom) : timeFormat === "24h";
});

/** Follows `interfaceLocaleAtom` once `loadInterfaceLanguage` has loaded its strings. */
const loadedLanguageAtom = atom({ locale: "en", translation: {} });

/** Adds the phone's region to the language, so that en-GB writes the day before the month. */
const dateLocaleAtom = atom((get) => {
  const { locale } = get(loadedLanguageAtom);
  return (
    get(systemLanguageTagsAtom).find((tag) => tag.replace(/-[A-Z]{2}$/, "") === locale) ?? locale
  );
});

const digitsAtom = atom((get) => get(userSettingsAtom).digits);

const digitLocalizerAtom = atom((get) =>
  createDigitLocalizer(get(loadedLanguageAtom).locale, get(digitsAtom)),
);

export const i18nAtom = atom((get) =>
  createI18n({ ...get(loadedLanguageAtom), formatNumber: get(digitLocalizerAtom) }),
);

export const formatterAtom = atom((get) =>
  createFormatter({
    t: get(i18nAtom).t,
    locale: get(dateLocaleAtom),
    localizeDigits: get(digitLocalizerAtom),
    uses24HourClock: get(uses24HourClockAtom),
    firstWeekday: get(firstWeekdayAtom),
  }),
);

/** After a failure the previous language stays, so that the app still starts and rings. */
export async function loadInterfaceLanguage({
  logError,
  store,
}: Pick<Services, "logError" | "store">): Promise<void> {
  const locale = store.get(interfaceLocaleAtom);
  if (locale === store.get(loadedLanguageAtom).locale) return;
  try {
    const translation = await loadTranslation(locale);
    const isStillSelected = locale === store.get(interfaceLocaleAtom);
    if (isStillSelected) store.set(loadedLanguageAtom, { locale, translation });
  } catch (error) {
    logError(`Loading the translation of locale "${locale}" failed`, error);
  }
}

/** Reloads the app if the interface language has the other direction. Await pending writes first. */
export function applyLayoutDirection({ display, store }: Services): void {
  const direction = getLocale(store.get(interfaceLocaleAtom)).isRtl ? "rtl" : "ltr";
  if (direction !== display.getLayoutDirection()) display.reloadWithLayoutDirection(direction);
}
