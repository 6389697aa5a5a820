import { expandContractions } from "./expandContractions";
import { foldText } from "./foldText";
import { transliterateSerbian } from "./transliterateSerbian";

// A number with its sign and separators, an arithmetic symbol, or a run of letters.
const TOKEN_PATTERN = /(?:(?<!\p{L})-)?\d+(?:[.,٫]\d+)*|[+*×=]|[\p{L}\p{M}]+/gu;

// Thai, Lao, Burmese, Khmer, kana and Han.
const UNSPACED_CHARACTER_PATTERN = /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u9fff])/;

/** Languages in which an apostrophe is part of a word's spelling, not a boundary between words. */
const APOSTROPHE_LETTER_LOCALES = ["be", "ff", "ha", "he", "om", "so", "sw", "uk", "uz"];

function normalizeSpelling(foldedText: string, locale: string): string {
  if (locale === "en") return expandContractions(foldedText);
  if (locale === "sr") return transliterateSerbian(foldedText);
  return APOSTROPHE_LETTER_LOCALES.includes(locale) ? foldedText.replace(/'/g, "") : foldedText;
}

/**
 * Splits `text` into folded tokens and drops its punctuation. Hermes has no word segmenter, so each
 * character of a script without spaces is a token.
 */
export function tokenizeText(text: string, locale: string): string[] {
  const normalizedText = normalizeSpelling(foldText(text), locale).replace(/−/g, "-");
  const tokens: string[] = normalizedText.match(TOKEN_PATTERN) ?? [];
  if (!hasUnspacedScript(normalizedText)) return tokens;
  return tokens.flatMap((token) => token.split(UNSPACED_CHARACTER_PATTERN).filter(Boolean));
}

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_CHARACTER_PATTERN.test(text);
}

/** Returns the tokens of `phrase` without separators, for look-ups that ignore spacing. */
export function getPhraseKey(phrase: string, locale: string): string {
  return tokenizeText(phrase, locale).join("");
}
