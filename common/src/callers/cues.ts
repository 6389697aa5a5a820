/** The situations in a call for which each caller has lines. */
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
