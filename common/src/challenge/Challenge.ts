import { z } from "zod";

export const MAX_OPERAND = 999;
export const MIN_COUNTBACK_START = 50;
export const MAX_COUNTBACK_START = 100;
export const COUNTBACK_STEP_COUNT = 5;
export const RECALL_WORD_COUNT = 3;

const MAX_PHRASE_LENGTH = 120;
const MAX_WORD_LENGTH = 30;

const operandSchema = z.int().min(0).max(MAX_OPERAND);

export const mathChallengeSchema = z.object({
  type: z.literal("math"),
  leftOperand: operandSchema,
  operator: z.enum(["+", "-", "*"]),
  rightOperand: operandSchema,
});

export const challengeSchema = z.discriminatedUnion("type", [
  mathChallengeSchema,
  z.object({ type: z.literal("repeat"), phrase: z.string().min(1).max(MAX_PHRASE_LENGTH) }),
  z.object({
    type: z.literal("countback"),
    start: z.int().min(MIN_COUNTBACK_START).max(MAX_COUNTBACK_START),
    step: z.literal([3, 7]),
  }),
  z.object({ type: z.literal("reason") }),
  z.object({
    type: z.literal("threeWords"),
    words: z.array(z.string().min(1).max(MAX_WORD_LENGTH)).length(RECALL_WORD_COUNT),
  }),
]);

export type Challenge = z.infer<typeof challengeSchema>;
export type MathChallenge = z.infer<typeof mathChallengeSchema>;
export type CountbackChallenge = Extract<Challenge, { type: "countback" }>;

/** `incomplete` is no answer yet, or a valid start of one. */
export const gradeSchema = z.enum(["correct", "incorrect", "incomplete"]);

export type Grade = z.infer<typeof gradeSchema>;
