const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ["Han"],
  Hant: ["Han"],
  Jpan: ["Han", "Hiragana", "Katakana"],
  Kore: ["Hangul"],
};

/** Returns the letters of `text` that are not in the usual script of `locale`. */
export function listForeignLetters(text: string, locale: string) {
  const { script = "" } = new Intl.Locale(locale).maximize();
  const properties = (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{scx=${name}}`);
  return text.match(new RegExp(`[^\\P{L}${properties.join("")}]`, "gu")) ?? [];
}
