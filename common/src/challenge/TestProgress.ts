import { z } from "zod";

import { type Challenge, challengeSchema, mathChallengeSchema } from "./Challenge";
import { MAX_UTTERANCE_COUNT, MAX_UTTERANCE_LENGTH } from "./limits";
import { DIFFICULTIES } from "./testTypes";

/** The number of failed recalls that brings new words. */
export const MAX_FAILED_RECALL_COUNT = 3;

/** The whole state of a wake-up test. The phone and the server can each continue from it. */
export const testProgressSchema = z.object({
  challenge: challengeSchema,
  difficulty: z.enum(DIFFICULTIES),
  /** Determines every later sum and word. */
  seed: z.uint32(),
  /** The utterances of the answer so far. */
  utterances: z.array(z.string().max(MAX_UTTERANCE_LENGTH)).max(MAX_UTTERANCE_COUNT),
  /** The sum between memorizing and recalling three words, until it is solved. */
  interimSum: mathChallengeSchema.nullable(),
  /** True from the choice of three words until the first attempt at `interimSum`. */
  isMemorizing: z.boolean(),
  failedRecallCount: z.int().min(0).lt(MAX_FAILED_RECALL_COUNT),
});

export type TestProgress = z.infer<typeof testProgressSchema>;

/** Returns the challenge that the next utterance answers. */
export function getActiveChallenge(progress: TestProgress): Challenge {
  return progress.interimSum ?? progress.challenge;
}
