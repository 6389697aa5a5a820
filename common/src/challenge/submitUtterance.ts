import { advanceAfterCorrect, advanceAfterIncorrect, type TestStep } from "./advanceTest";
import type { Challenge, Grade } from "./Challenge";
import { classifyReply, type ReplyCue } from "./classifyReply";
import { gradeAnswer } from "./gradeAnswer";
import { MAX_UTTERANCE_COUNT } from "./limits";
import { getActiveChallenge, type TestProgress } from "./TestProgress";

export interface UtteranceResult extends TestStep {
  grade: Grade;
  cue: ReplyCue;
}

/**
 * Silence would displace the start of the answer. A reason accepts any three words, so there the
 * one-word replies to three prompts would add up to a pass.
 */
function isUtteranceKept(challenge: Challenge, cue: ReplyCue): boolean {
  return challenge.type === "reason" ? cue === "incompleteAnswer" : cue !== "noInput";
}

/** Grades one spoken or typed utterance together with those kept before it. Pure. */
export function submitUtterance(
  progress: TestProgress,
  utterance: string,
  locale: string,
): UtteranceResult {
  const challenge = getActiveChallenge(progress);
  const utterances = [...progress.utterances, utterance].slice(-MAX_UTTERANCE_COUNT);
  const grade = gradeAnswer(challenge, utterances, locale);
  const cue = classifyReply({ challenge, utterance, grade, locale });

  if (grade === "correct") return { ...advanceAfterCorrect(progress), grade, cue };
  if (grade === "incorrect") {
    return { progress: advanceAfterIncorrect(progress, locale), isPassed: false, grade, cue };
  }
  const nextProgress = isUtteranceKept(challenge, cue) ? { ...progress, utterances } : progress;
  return { progress: nextProgress, isPassed: false, grade, cue };
}
