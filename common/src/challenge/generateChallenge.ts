import { splitList } from "../locales/CallContent";
import { getCallContent } from "../locales/getCallContent";
import { resolveCallLocale } from "../locales/resolveLocale";
import {
  type Challenge,
  type CountbackChallenge,
  MAX_COUNTBACK_START,
  MIN_COUNTBACK_START,
  RECALL_WORD_COUNT,
} from "./Challenge";
import { generateMathChallenge } from "./generateMathChallenge";
import { type GetFloat, pickInteger, pickItem } from "./random";
import type { Difficulty, TestType } from "./testTypes";

export interface ChallengeOptions {
  testType: TestType;
  difficulty: Difficulty;
  locale: string;
  getFloat: GetFloat;
  /** Pool words that a three-words challenge must not use. */
  excludedWords?: string[];
}

const COUNTBACK_STEPS: Record<Difficulty, CountbackChallenge["step"][]> = {
  gentle: [3],
  standard: [3, 7],
  relentless: [7],
};

function pickWords(pool: string[], excludedWords: string[], getFloat: GetFloat): string[] {
  const words: string[] = [];
  while (words.length < RECALL_WORD_COUNT) {
    const usedWords = [...excludedWords, ...words];
    const candidates = pool.filter((word) => !usedWords.includes(word));
    words.push(pickItem(candidates, getFloat));
  }
  return words;
}

export function generateChallenge(options: ChallengeOptions): Challenge {
  const { testType, difficulty, locale, getFloat, excludedWords = [] } = options;
  const content = getCallContent(resolveCallLocale(locale));
  switch (testType) {
    case "math":
      return generateMathChallenge(difficulty, getFloat);
    case "repeat":
      return { type: "repeat", phrase: pickItem(splitList(content.phrases), getFloat) };
    case "countback":
      return {
        type: "countback",
        start: pickInteger(MIN_COUNTBACK_START, MAX_COUNTBACK_START, getFloat),
        step: pickItem(COUNTBACK_STEPS[difficulty], getFloat),
      };
    case "reason":
      return { type: "reason" };
    case "threeWords":
      return {
        type: "threeWords",
        words: pickWords(splitList(content.words), excludedWords, getFloat),
      };
  }
}
