import { DEFAULT_LOCALE_TAG } from "../../locales/locales";
import { getLexicon, type Lexicon } from "./getLexicon";
import { parseReply } from "./parseReply";

const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const ROMAN_TENS = ["", "x", "xx", "xxx", "xl", "l", "lx", "lxx", "lxxx", "xc"];

/** The index of each numeral is its value. */
const ROMAN_NUMERALS = ["", "c"].flatMap((hundreds) =>
  ROMAN_TENS.flatMap((tens) => ROMAN_UNITS.map((units) => hundreds + tens + units)),
);

export function readHomophone(text: string | undefined, lexicon: Lexicon): number | undefined {
  return Object.entries(lexicon.content.homophones ?? {}).find(([word]) => word === text)?.[1];
}

function readEnglishNumber(tokens: string[]): number | undefined {
  const match = getLexicon(DEFAULT_LOCALE_TAG).matchNumberWords(tokens, 0).pop();
  return match?.endIndex === tokens.length ? match.value : undefined;
}

/**
 * Reads an utterance that, filler aside, is entirely a homophone ("for", "forty to"), a Roman
 * numeral or an English number word. Inside a sentence these are ordinary words.
 */
export function readMistranscribedNumber(utterance: string, lexicon: Lexicon): number | undefined {
  const terms = parseReply([utterance], lexicon).filter((term) => term.kind !== "filler");
  const tokens = terms.flatMap((term) => term.tokens);

  const leadingValue = terms[0]?.value;
  if (leadingValue !== undefined) {
    const isTens = leadingValue >= 20 && leadingValue % 10 === 0;
    const units = isTens && tokens.length === 2 ? readHomophone(tokens[1], lexicon) : undefined;
    return units === undefined ? undefined : leadingValue + units;
  }

  const text = tokens.join(" ");
  const romanValue = ROMAN_NUMERALS.indexOf(text);
  if (romanValue > 0) return romanValue;
  return readHomophone(text, lexicon) ?? readEnglishNumber(tokens);
}
