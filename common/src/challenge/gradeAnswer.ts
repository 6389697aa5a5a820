import { removeSoundAnnotations } from "../text/removeSoundAnnotations";
import type { Challenge, Grade } from "./Challenge";
import { gradeCountback } from "./grading/gradeCountback";
import { gradeMath } from "./grading/gradeMath";
import { gradeReason } from "./grading/gradeReason";
import { gradeRepeat } from "./grading/gradeRepeat";
import { gradeThreeWords } from "./grading/gradeThreeWords";
import { MAX_UTTERANCE_COUNT, MAX_UTTERANCE_LENGTH } from "./limits";
import { getLexicon } from "./parsing/getLexicon";

/**
 * Grades everything said or typed since the last "incorrect". It is the only judge, on the phone
 * and on the server. Input past MAX_UTTERANCE_COUNT or MAX_UTTERANCE_LENGTH is incorrect, unparsed.
 */
export function gradeAnswer(challenge: Challenge, utterances: string[], locale: string): Grade {
  if (utterances.length > MAX_UTTERANCE_COUNT) return "incorrect";
  if (utterances.some((utterance) => utterance.length > MAX_UTTERANCE_LENGTH)) return "incorrect";

  const lexicon = getLexicon(locale);
  switch (challenge.type) {
    case "math":
      return gradeMath(challenge, utterances, lexicon);
    case "repeat":
      return gradeRepeat(challenge.phrase, utterances.map(removeSoundAnnotations), lexicon);
    case "countback":
      return gradeCountback(challenge, utterances, lexicon);
    case "reason":
      return gradeReason(utterances.map(removeSoundAnnotations), lexicon);
    case "threeWords":
      return gradeThreeWords(challenge.words, utterances.map(removeSoundAnnotations), lexicon);
  }
}
