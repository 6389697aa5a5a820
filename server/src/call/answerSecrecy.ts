import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";
import { getActiveChallenge, type TestProgress } from "@wakeline/common/challenge/TestProgress";

/**
 * Removes the three words from `transcript`. A sleeper who repeats them aloud would otherwise tell
 * them to the model, which could say them back.
 */
export function redactSecretWords(transcript: string, { challenge }: TestProgress): string {
  if (challenge.type !== "threeWords") return transcript;
  const patterns = challenge.words.map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
  return transcript.replace(new RegExp(patterns.join("|"), "giu"), "[word]");
}

/** A model can work out a sum or a countback that the sleeper restates to it. */
export function revealsAnswer(clause: string, progress: TestProgress, locale: string): boolean {
  const { type } = getActiveChallenge(progress);
  if (type !== "math" && type !== "countback") return false;

  const { cue } = submitUtterance(progress, clause, locale);
  return cue === "correctAnswer" || (type === "countback" && cue === "incompleteAnswer");
}
