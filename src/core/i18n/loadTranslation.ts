import type { InterfaceLocaleTag } from "@wakeline/common/locales/locales";

const TRANSLATION_LOADERS: Partial<Record<InterfaceLocaleTag, () => Promise<{ default: object }>>> =
  {
    en: () => import("./locales/en.json"),
  };

export async function loadTranslation(locale: InterfaceLocaleTag): Promise<object> {
  return (await TRANSLATION_LOADERS[locale]?.())?.default ?? {};
}
