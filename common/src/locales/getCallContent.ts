import type { CallContent } from "./CallContent";
import { callContent as en } from "./content/en.json";
import type { LocaleTag } from "./locales";

const CONTENT_LOADERS: Partial<Record<LocaleTag, () => CallContent>> = { en: () => en };

export function getCallContent(locale: LocaleTag): CallContent {
  return CONTENT_LOADERS[locale]?.() ?? en;
}
