import type { Cue } from "@wakeline/common/callers/cues";
import type { ReplyCue } from "@wakeline/common/challenge/classifyReply";

/** `correctAnswer` is a correct step of a test that continues, and `passed` is the last one. */
export type TurnKind = ReplyCue | "greeting" | "passed";

/** A turn is an opening line, then the model's reaction, then the question. Each is optional. */
interface TurnPlan {
  openingCue: Cue | null;
  /** What the model is asked to say. */
  task: string;
  /** The opening line says all that `task` would, so the model runs only when there is no line. */
  isOpeningSufficient?: boolean;
  hasQuestion: boolean;
}

export const TURN_PLANS: Record<TurnKind, TurnPlan> = {
  greeting: {
    openingCue: "greeting",
    task: "The call has just started. Address the sleeper by firstName if there is one, and remark on recentMornings if there were any.",
    hasQuestion: true,
  },
  noInput: {
    openingCue: "noInput",
    task: "The sleeper said nothing. Urge them to wake up and answer.",
    isOpeningSufficient: true,
    hasQuestion: true,
  },
  vagueReply: {
    openingCue: null,
    task: "The transcript is not an answer to the test. Respond to what it says, and insist on an answer.",
    hasQuestion: true,
  },
  snoozeRequest: {
    openingCue: null,
    task: "The sleeper wants more sleep. Respond to their words in the transcript, and refuse.",
    hasQuestion: true,
  },
  awakeClaim: {
    openingCue: null,
    task: "The sleeper claims to be awake or finished, but has not passed the test. Respond to their words in the transcript, and insist on proof.",
    hasQuestion: true,
  },
  incorrectAnswer: {
    openingCue: "incorrectAnswer",
    task: "The answer in the transcript is incorrect. React to it.",
    hasQuestion: true,
  },
  // Repeating the question would make the sleeper start the answer again.
  incompleteAnswer: {
    openingCue: "incompleteAnswer",
    task: "The answer is unfinished. In a few words, tell the sleeper to continue.",
    isOpeningSufficient: true,
    hasQuestion: false,
  },
  correctAnswer: {
    openingCue: "correctAnswer",
    task: "The answer in the transcript is correct, and one question remains. React to it in one sentence.",
    hasQuestion: true,
  },
  passed: {
    openingCue: "correctAnswer",
    task: "The answer in the transcript is correct, and the test is passed. React to the sleeper's words, and say goodbye.",
    hasQuestion: false,
  },
};

/** Replaces the `correctAnswer` line in a language that has no lines. */
export const CORRECT_OPENING_TASK =
  "In one sentence of at most eight words, tell the sleeper that their answer is correct.";
