import type { PhraseMatch } from "./createPhraseMatcher";
import type { Lexicon } from "./getLexicon";
import { getTermText, isDigitToken, type Term } from "./parseReply";
import { readHomophone } from "./readMistranscribedNumber";

const MAX_DIGIT_COUNT = 3;

/** One way to read a number at a position. */
export interface NumberReading extends PhraseMatch<number> {
  /** False when the reading stops inside a longer number, as 30 does in "thirty seven". */
  isWhole: boolean;
}

/** One token of a reply, or one digit of a number. */
export interface ReplyPosition {
  term: Term;
  /** The term after `term`. */
  nextTerm: Term | undefined;
  isTermStart: boolean;
  readings: NumberReading[];
}

function splitTerm(term: Term): string[] {
  const text = getTermText(term);
  return isDigitToken(text) ? [...text.replace(/\D/g, "")] : term.tokens;
}

/**
 * Lists every number that could start at each position. In a run of numbers the boundaries are
 * ambiguous: a recognizer writes "6558" or "6 5 58", and "五十四十七" is 50, 47 or 54, 17.
 */
export function listNumberReadings(terms: Term[], lexicon: Lexicon): ReplyPosition[] {
  const units = terms.flatMap((term, termIndex) =>
    splitTerm(term).map((token) => ({ token, term, nextTerm: terms[termIndex + 1] })),
  );
  const tokens = units.map(({ token }) => token);

  function readDigits(startIndex: number): NumberReading[] {
    const readings: NumberReading[] = [];
    for (let index = startIndex; index < startIndex + MAX_DIGIT_COUNT; index++) {
      if (!isDigitToken(tokens[index] ?? "")) break;
      const endIndex = index + 1;
      const value = Number(tokens.slice(startIndex, endIndex).join(""));
      readings.push({ value, endIndex, isWhole: units[index]?.term !== units[endIndex]?.term });
    }
    return readings;
  }

  function readWords(startIndex: number): NumberReading[] {
    const matches = lexicon.matchNumberWords(tokens, startIndex);
    return matches.map((match, index) => ({ ...match, isWhole: index === matches.length - 1 }));
  }

  function listReadings(token: string, term: Term, index: number): NumberReading[] {
    if (term.kind === "number") return isDigitToken(token) ? readDigits(index) : readWords(index);
    const value = readHomophone(token, lexicon);
    return value === undefined ? [] : [{ value, endIndex: index + 1, isWhole: true }];
  }

  return units.map(({ token, term, nextTerm }, index) => ({
    term,
    nextTerm,
    isTermStart: units[index - 1]?.term !== term,
    readings: listReadings(token, term, index),
  }));
}
