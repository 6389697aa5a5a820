import { tokenizeText } from "../../text/tokenizeText";
import type { PhraseMatcher } from "./createPhraseMatcher";
import { type Lexicon, NUMBER_WILDCARD, type PhraseKind } from "./getLexicon";

/** A number, a phrase of the lexicon, or else a single token of the kind "word". */
export type Term =
  | { kind: "number"; tokens: string[]; value: number }
  | { kind: PhraseKind; tokens: string[]; value?: undefined };

// A full stop or comma without a space after it may be a decimal separator.
const CLAUSE_BOUNDARY_PATTERN = /[.,]\s|[，、。،;!?！？…]/;

export function getTermText(term: Term): string {
  return term.tokens.join("");
}

export function isDigitToken(token: string): boolean {
  return /^-?\d/.test(token);
}

/** Returns NaN for a list such as "55,56,57". A separator before three digits groups thousands. */
function parseDigitToken(token: string): number {
  return Number(token.replace(/[.,](?=\d{3}$)/, "").replace(/[,٫]/, "."));
}

/** Returns a number in digits, so that "ten" equals "10", and other terms as their tokens. */
export function listCanonicalTokens(term: Term): string[] {
  return term.kind === "number" ? [String(term.value)] : term.tokens;
}

function readTerm(tokens: string[], index: number, lexicon: Lexicon): Term {
  const token = tokens[index] ?? "";
  if (isDigitToken(token)) {
    return { kind: "number", tokens: [token], value: parseDigitToken(token) };
  }
  const number = lexicon.matchNumberWords(tokens, index).pop();
  const phrase = lexicon.matchPhrases(tokens, index).pop();
  if (number && number.endIndex >= (phrase?.endIndex ?? 0)) {
    return { kind: "number", tokens: tokens.slice(index, number.endIndex), value: number.value };
  }
  if (phrase) return { kind: phrase.value, tokens: tokens.slice(index, phrase.endIndex) };
  return { kind: lexicon.isElongatedFiller(token) ? "filler" : "word", tokens: [token] };
}

function parseClause(clause: string, lexicon: Lexicon): Term[] {
  const tokens = tokenizeText(clause, lexicon.locale);
  const terms: Term[] = [];
  let index = 0;
  while (index < tokens.length) {
    const term = readTerm(tokens, index, lexicon);
    terms.push(term);
    index += term.tokens.length;
  }
  return terms;
}

/** Gives `kind` to every term that is part of a number pattern, such as "not #". */
export function markNumberPatterns(
  terms: Term[],
  matchPatterns: PhraseMatcher<true>,
  kind: PhraseKind,
): Term[] {
  const texts = terms.map((term) => (term.kind === "number" ? NUMBER_WILDCARD : getTermText(term)));
  let markedEndIndex = 0;
  return terms.map((term, index) => {
    markedEndIndex = Math.max(markedEndIndex, matchPatterns(texts, index).pop()?.endIndex ?? 0);
    return index < markedEndIndex ? { kind, tokens: listCanonicalTokens(term) } : term;
  });
}

/** Splits `utterances` into terms, longest match first. "Five more minutes" holds no number. */
export function parseReply(utterances: string[], lexicon: Lexicon): Term[] {
  return utterances.flatMap((utterance) => {
    const clauses = utterance.split(CLAUSE_BOUNDARY_PATTERN);
    const terms = clauses.flatMap((clause) => parseClause(clause, lexicon));
    return markNumberPatterns(terms, lexicon.matchDurations, "snoozeRequest");
  });
}
