// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import "intl-pluralrules";

import { createInstance, type FormatterModule, type i18n } from "i18next";

import english from "./locales/en.json";

interface I18nOptions {
  locale: string;
  translation: object;
  /** Writes every interpolated number, so that all of them use the chosen digits. */
  formatNumber: (value: number) => string;
}

export function createI18n({ locale, translation, formatNumber }: I18nOptions): i18n {
  const numberFormatter: Pick<FormatterModule, "type" | "format"> = {
    type: "formatter",
    format: (value) => (typeof value === "number" ? formatNumber(value) : value),
  };
  const instance = createInstance().use(numberFormatter);
  instance.init({
    lng: locale,
    fallbackLng: "en",
    load: "currentOnly",
    initAsync: false,
    resources: { [locale]: { translation }, en: { translation: english } },
    interpolation: { alwaysFormat: true, escapeValue: false },
  });
  return instance;
}
