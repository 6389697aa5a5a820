import type { Cue } from "../callers/cues";
import { removeSoundAnnotations } from "../text/removeSoundAnnotations";
import type { Challenge, Grade } from "./Challenge";
import { MAX_UTTERANCE_LENGTH } from "./limits";
import { findRecalledWords } from "./parsing/findRecalledWords";
import { getLexicon, type Lexicon } from "./parsing/getLexicon";
import { isInterruptedClaim } from "./parsing/isInterruptedClaim";
import { parseReply, type Term } from "./parsing/parseReply";

/** The cues that a reply can select. */
export type ReplyCue = Exclude<Cue, "greeting" | "prompt" | "giveUp" | "callEnd" | "preview">;

interface GradedReply {
  challenge: Challenge;
  utterance: string;
  grade: Grade;
  locale: string;
}

function isPartialAnswer(challenge: Challenge, terms: Term[], lexicon: Lexicon): boolean {
  switch (challenge.type) {
    case "math":
    case "countback":
      return terms.some((term) => term.kind === "number");
    case "repeat":
    case "reason":
      return terms.filter((term) => term.kind === "word" || term.kind === "stopWord").length > 1;
    case "threeWords":
      return findRecalledWords(challenge.words, terms, lexicon).recalledWords.size > 0;
  }
}

/** Selects the cue with which the caller responds to the latest utterance. */
export function classifyReply({ challenge, utterance, grade, locale }: GradedReply): ReplyCue {
  if (grade === "correct") return "correctAnswer";
  if (grade === "incorrect") return "incorrectAnswer";

  const lexicon = getLexicon(locale);
  const speech = removeSoundAnnotations(utterance.slice(0, MAX_UTTERANCE_LENGTH));
  const terms = parseReply([speech], lexicon);
  if (terms.every((term) => term.kind === "stockPhrase")) return "noInput";
  if (terms.some((term) => term.kind === "snoozeRequest")) return "snoozeRequest";
  if (terms.some((term) => term.kind === "awakeClaim")) return "awakeClaim";
  if (isInterruptedClaim(terms, lexicon)) return "awakeClaim";
  if (terms.some((term) => term.kind === "refusal")) return "vagueReply";
  return isPartialAnswer(challenge, terms, lexicon) ? "incompleteAnswer" : "vagueReply";
}
