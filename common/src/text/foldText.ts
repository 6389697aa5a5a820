import { normalizeDigits } from "./normalizeDigits";

// Accents, Hebrew and Arabic vowel points, and Indic nuktas. Indic vowel signs are letters in effect.
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c\u09bc\u0a3c\u0b3c]/g;

// Soft hyphen, Armenian intonation marks, tatweel, zero-width characters and direction marks.
const FORMATTING_PATTERN =
  /[\u00ad\u055b\u055c\u055e\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const APOSTROPHE_PATTERN = /[`´‘’ʻʼ׳]/g;
const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Each pair is a set of letters that people write interchangeably, and their folded form. */
const LETTER_VARIANTS: [variants: string, folded: string][] = [
  ["ı", "i"],
  ["ß", "ss"],
  ["æ", "ae"],
  ["œ", "oe"],
  ["ø", "o"],
  ["đðɗ", "d"],
  ["þ", "th"],
  ["ħ", "h"],
  ["ł", "l"],
  ["ə", "e"],
  ["ɓ", "b"],
  ["ƙ", "k"],
  ["ƴ", "y"],
  ["ς", "σ"],
  ["ٱ", "ا"],
  ["ىیےې", "ي"],
  ["کڪ", "ك"],
  ["ةہھەۃ", "ه"],
  // Devanagari candrabindu and anusvara.
  ["\u0901", "\u0902"],
  // Malayalam chillu letters, which older text spells with a virama.
  ["ൺ", "ണ്"],
  ["ൻ", "ന്"],
  ["ർ", "ര്"],
  ["ൽ", "ല്"],
  ["ൾ", "ള്"],
];

const FOLDED_LETTERS = new Map(
  LETTER_VARIANTS.flatMap(([variants, folded]) => [...variants].map((letter) => [letter, folded])),
);
const LETTER_VARIANT_PATTERN = new RegExp(`[${[...FOLDED_LETTERS.keys()].join("")}]`, "g");

/**
 * Returns a comparison key for `text` that ignores case, accents, character width, digit script
 * and letter variants. Turkish dotted and dotless i both fold to "i". Do not display the result.
 */
export function foldText(text: string): string {
  return normalizeDigits(text)
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, "")
    .replace(FORMATTING_PATTERN, "")
    .replace(LETTER_VARIANT_PATTERN, (letter) => FOLDED_LETTERS.get(letter) ?? letter)
    .replace(KATAKANA_PATTERN, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .normalize("NFC");
}
