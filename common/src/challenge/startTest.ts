import { type ChallengeOptions, generateChallenge } from "./generateChallenge";
import { generateMathChallenge } from "./generateMathChallenge";
import { pickSeed } from "./random";
import type { TestProgress } from "./TestProgress";

/** Starts a wake-up test. Every later step is a pure function of the returned progress. */
export function startTest(options: ChallengeOptions): TestProgress {
  const { testType, difficulty, getFloat } = options;
  const isThreeWords = testType === "threeWords";
  return {
    challenge: generateChallenge(options),
    difficulty,
    seed: pickSeed(getFloat),
    utterances: [],
    interimSum: isThreeWords ? generateMathChallenge(difficulty, getFloat) : null,
    isMemorizing: isThreeWords,
    failedRecallCount: 0,
  };
}
