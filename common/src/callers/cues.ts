/**
 * The situations in a call for which each caller has lines.
 *
 * A `prompt` line precedes the question of any test. `correctAnswer` can occur before the last
 * question. A call closes with `callEnd` after a passed test, or with `giveUp` after a give-up.
 */
export const CUES = [
  "greeting",
  "prompt",
  "noInput",
  "vagueReply",
  "snoozeRequest",
  "awakeClaim",
  "incorrectAnswer",
  "incompleteAnswer",
  "correctAnswer",
  "giveUp",
  "callEnd",
  "preview",
] as const;

export type Cue = (typeof CUES)[number];
