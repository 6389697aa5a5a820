import { type CallContent, splitList } from "../../locales/CallContent";
import { NUMBER_WORD_LOADERS } from "../../locales/generated/numberWords";
import { getCallContent } from "../../locales/getCallContent";
import { DEFAULT_LOCALE_TAG, type LocaleTag } from "../../locales/locales";
import { resolveCallLocale } from "../../locales/resolveLocale";
import { getPhraseKey, tokenizeText } from "../../text/tokenizeText";
import { getOperatorWord } from "../arithmetic";
import { createNumberMatcher } from "./createNumberMatcher";
import { createPhraseMatcher, type PhraseMatcher } from "./createPhraseMatcher";

export const NUMBER_WILDCARD = "#";

export type PhraseKind =
  | "filler"
  | "correction"
  | "refusal"
  | "snoozeRequest"
  | "awakeClaim"
  | "stockPhrase"
  | "stopWord"
  | "word";

/** The call content of one locale, indexed for matching against tokens. */
export interface Lexicon {
  locale: LocaleTag;
  content: CallContent;
  poolWordKeys: Set<string>;
  /** The tokens of each of `content.awakeClaims`. */
  awakeClaimTokens: string[][];
  /** True for a filler with repeated letters, such as "ummmm". */
  isElongatedFiller: (token: string) => boolean;
  /** Returns the folded words for a value below 100. */
  listNumberForms: (value: number) => string[];
  matchPhrases: PhraseMatcher<PhraseKind>;
  matchNumberWords: PhraseMatcher<number>;
  matchNegations: PhraseMatcher<true>;
  matchDurations: PhraseMatcher<true>;
}

const lexiconByLocale = new Map<LocaleTag, Lexicon>();

function collapseRepeatedLetters(token: string): string {
  return token.replace(/(.)\1+/g, "$1");
}

function createPatternMatcher(patterns: string[], locale: LocaleTag): PhraseMatcher<true> {
  const keys = patterns.map((pattern) =>
    pattern
      .split(NUMBER_WILDCARD)
      .map((part) => getPhraseKey(part, locale))
      .join(NUMBER_WILDCARD),
  );
  return createPhraseMatcher(new Map(keys.map((key) => [key, true])));
}

function createLexicon(locale: LocaleTag): Lexicon {
  const content = getCallContent(locale);
  const numberWords = NUMBER_WORD_LOADERS[locale]();
  const listKeys = (list: string): string[] =>
    splitList(list).map((phrase) => getPhraseKey(phrase, locale));
  const fillerKeys = listKeys(content.fillers);
  const poolWordKeys = listKeys(content.words);
  const collapsedFillers = new Set(fillerKeys.map(collapseRepeatedLetters));
  // A phrase that is in two lists gets the later kind.
  const keysByKind: [PhraseKind, string[]][] = [
    ["stockPhrase", listKeys(getCallContent(DEFAULT_LOCALE_TAG).stockPhrases)],
    ["stockPhrase", listKeys(content.stockPhrases)],
    ["stopWord", listKeys(content.stopWords)],
    ["filler", fillerKeys],
    ["correction", listKeys(content.corrections)],
    ["refusal", listKeys(content.refusals)],
    ["snoozeRequest", listKeys(content.snoozeRequests)],
    ["awakeClaim", listKeys(content.awakeClaims)],
    ["word", poolWordKeys],
  ];
  const negativeNumberPattern = `${getOperatorWord("-", content)} ${NUMBER_WILDCARD}`;

  return {
    locale,
    content,
    poolWordKeys: new Set(poolWordKeys),
    awakeClaimTokens: splitList(content.awakeClaims).map((claim) => tokenizeText(claim, locale)),
    isElongatedFiller: (token) => {
      const collapsedToken = collapseRepeatedLetters(token);
      return collapsedToken !== token && collapsedFillers.has(collapsedToken);
    },
    listNumberForms: (value) => numberWords.belowHundred.split("|")[value]?.split(",") ?? [],
    matchPhrases: createPhraseMatcher(
      new Map(keysByKind.flatMap(([kind, keys]) => keys.map((key) => [key, kind]))),
    ),
    matchNumberWords: createNumberMatcher(numberWords),
    matchNegations: createPatternMatcher(
      [...splitList(content.negations), negativeNumberPattern],
      locale,
    ),
    matchDurations: createPatternMatcher(splitList(content.durations), locale),
  };
}

export function getLexicon(languageTag: string): Lexicon {
  const locale = resolveCallLocale(languageTag);
  const lexicon = lexiconByLocale.get(locale) ?? createLexicon(locale);
  lexiconByLocale.set(locale, lexicon);
  return lexicon;
}
