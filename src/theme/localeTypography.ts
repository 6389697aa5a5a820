import type { Locale } from "@wakeline/common/locales/locales";

export interface LocaleTypography {
  usesSystemFont: boolean;
  lineHeightScale: number;
  headlineScale: number;
}

/** Outfit lacks some of their letters, and a fallback for each letter would mix fonts in a word. */
const UNSUPPORTED_LATIN_LOCALES = ["az", "ha", "vi", "yo"];

/** These scripts stack letters or marks, and phones clip whatever leaves the line. */
const LINE_HEIGHT_SCALES: Record<string, number> = { ar: 1.1, km: 1.25, my: 1.25, ur: 1.4 };

/** One word of these scripts can be wider than the screen at the full size of a headline. */
const HEADLINE_SCALES: Record<string, number> = { ml: 0.8, ta: 0.8 };

export function getLocaleTypography({ tag, nativeName }: Locale): LocaleTypography {
  const isLatinScript = /[a-z]/i.test(nativeName);
  return {
    usesSystemFont: !isLatinScript || UNSUPPORTED_LATIN_LOCALES.includes(tag),
    lineHeightScale: LINE_HEIGHT_SCALES[tag] ?? 1,
    headlineScale: HEADLINE_SCALES[tag] ?? 1,
  };
}
