import { computeAnswer } from "./arithmetic";
import type { MathChallenge } from "./Challenge";
import { generateMathChallenge } from "./generateMathChallenge";
import { createSeededRandom, pickSeed } from "./random";
import { startTest } from "./startTest";
import { getActiveChallenge, MAX_FAILED_RECALL_COUNT, type TestProgress } from "./TestProgress";

export interface TestStep {
  progress: TestProgress;
  /** True when the whole test is passed. A correct interim sum does not pass it. */
  isPassed: boolean;
}

/** The new sum has another answer, so that guesses at the old one rule nothing out. */
function replaceSum(progress: TestProgress, failedSum: MathChallenge): TestProgress {
  const getFloat = createSeededRandom(progress.seed);
  let sum = failedSum;
  while (computeAnswer(sum) === computeAnswer(failedSum)) {
    sum = generateMathChallenge(progress.difficulty, getFloat);
  }
  const seed = pickSeed(getFloat);
  return progress.interimSum
    ? { ...progress, seed, interimSum: sum }
    : { ...progress, seed, challenge: sum };
}

function recordFailedRecall(progress: TestProgress, words: string[], locale: string): TestProgress {
  const failedRecallCount = progress.failedRecallCount + 1;
  if (failedRecallCount < MAX_FAILED_RECALL_COUNT) return { ...progress, failedRecallCount };
  return startTest({
    testType: "threeWords",
    difficulty: progress.difficulty,
    locale,
    getFloat: createSeededRandom(progress.seed),
    excludedWords: words,
  });
}

function endAttempt(progress: TestProgress): TestProgress {
  return { ...progress, utterances: [], isMemorizing: false };
}

/** Returns what follows a correct answer, so a response can be prepared before the answer comes. */
export function advanceAfterCorrect(progress: TestProgress): TestStep {
  return {
    progress: { ...endAttempt(progress), interimSum: null },
    isPassed: progress.interimSum === null,
  };
}

export function advanceAfterIncorrect(progress: TestProgress, locale: string): TestProgress {
  const challenge = getActiveChallenge(progress);
  const clearedProgress = endAttempt(progress);
  switch (challenge.type) {
    case "math":
      return replaceSum(clearedProgress, challenge);
    case "threeWords":
      return recordFailedRecall(clearedProgress, challenge.words, locale);
    default:
      return clearedProgress;
  }
}
