import { hasUnspacedScript } from "../../text/tokenizeText";
import type { Grade } from "../Challenge";
import type { Lexicon } from "../parsing/getLexicon";
import { parseReply, type Term } from "../parsing/parseReply";

const MIN_WORD_COUNT = 3;
const MIN_CJK_CHARACTER_COUNT = 5;
const MIN_ABUGIDA_CHARACTER_COUNT = 8;

const CJK_PATTERN = /[\u3005-\u9fff]/;
const SYMBOL_PATTERN = /[+*×=]/g;

// A transcriber describes sounds as "[snoring]", "(soft music)", "*sighs*" or "♪ lyrics ♪".
const SOUND_ANNOTATION_PATTERN = /\[[^[\]]*\]|\([^()]*\)|（[^（）]*）|\*[^*]*\*|♪[^♪]*♪/g;

const COUNTED_KINDS: Term["kind"][] = ["word", "stopWord", "number"];
const EVASIVE_KINDS: Term["kind"][] = ["refusal", "snoozeRequest", "awakeClaim", "stockPhrase"];

function isLongEnough(tokens: string[]): boolean {
  const distinctTokens = [...new Set(tokens)];
  const wordCount = distinctTokens.filter((token) => !hasUnspacedScript(token)).length;
  if (wordCount >= MIN_WORD_COUNT) return true;
  const isCjk = distinctTokens.some((token) => CJK_PATTERN.test(token));
  return distinctTokens.length >= (isCjk ? MIN_CJK_CHARACTER_COUNT : MIN_ABUGIDA_CHARACTER_COUNT);
}

/** No reason is wrong, so the grade is never "incorrect". */
export function gradeReason(utterances: string[], lexicon: Lexicon): Grade {
  const speech = utterances.map((utterance) =>
    utterance.replace(SOUND_ANNOTATION_PATTERN, " ").replace(SYMBOL_PATTERN, " "),
  );
  const terms = parseReply(speech, lexicon);

  // The stop words around an evasion ("I really do not know why") are part of it.
  const isEvasive = terms.some((term) => EVASIVE_KINDS.includes(term.kind));
  if (isEvasive && !terms.some((term) => term.kind === "word")) return "incomplete";

  const tokens = terms
    .filter((term) => COUNTED_KINDS.includes(term.kind))
    .flatMap((term) => term.tokens);
  // A claim may open a real reason ("I am getting up for work"), so it counts as one token.
  const claimTokens = terms.find((term) => term.kind === "awakeClaim")?.tokens.slice(-1) ?? [];
  return isLongEnough([...tokens, ...claimTokens]) ? "correct" : "incomplete";
}
