import { hasUnspacedScript } from "../../text/tokenizeText";
import type { Grade } from "../Challenge";
import type { Lexicon } from "../parsing/getLexicon";
import { isInterruptedClaim } from "../parsing/isInterruptedClaim";
import { getTermText, parseReply, type Term } from "../parsing/parseReply";

const MIN_WORD_COUNT = 3;
const MIN_CJK_CHARACTER_COUNT = 5;
const MIN_ABUGIDA_CHARACTER_COUNT = 8;

const CJK_PATTERN = /[\u3005-\u9fff]/;
const SYMBOL_PATTERN = /[+*×=]/g;

const COUNTED_KINDS: Term["kind"][] = ["word", "stopWord", "number"];
const EVASIVE_KINDS: Term["kind"][] = ["refusal", "snoozeRequest", "awakeClaim", "stockPhrase"];

function isLongEnough(tokens: string[]): boolean {
  const distinctTokens = [...new Set(tokens)];
  const wordCount = distinctTokens.filter((token) => !hasUnspacedScript(token)).length;
  if (wordCount >= MIN_WORD_COUNT) return true;
  const isCjk = distinctTokens.some((token) => CJK_PATTERN.test(token));
  return distinctTokens.length >= (isCjk ? MIN_CJK_CHARACTER_COUNT : MIN_ABUGIDA_CHARACTER_COUNT);
}

/** The stop words around an evasion ("I really do not know why") are part of it. */
function isEvasion(terms: Term[]): boolean {
  const kinds = terms.map((term) => term.kind);
  return kinds.some((kind) => EVASIVE_KINDS.includes(kind)) && !kinds.includes("word");
}

function listTokensWithoutFillers(terms: Term[]): string[] {
  return terms.filter((term) => term.kind !== "filler").flatMap((term) => term.tokens);
}

/** True for the question said back, or for a part of it that would pass as a reason. */
function isPromptEcho(terms: Term[], promptText: string): boolean {
  const tokens = listTokensWithoutFillers(terms);
  return promptText.includes(tokens.join("")) && isLongEnough(tokens);
}

/** True for counting ("one two three") and spelling ("a b c"). */
function isCountingOrSpelling(terms: Term[]): boolean {
  return terms.every((term) => term.kind === "number" || /^[a-z]$/.test(getTermText(term)));
}

/** No reason is wrong, so the grade is never "incorrect". */
export function gradeReason(utterances: string[], lexicon: Lexicon): Grade {
  const promptTerms = parseReply([lexicon.content.reasonPrompt], lexicon);
  const promptText = listTokensWithoutFillers(promptTerms).join("");
  const terms = utterances
    .map((utterance) => parseReply([utterance.replace(SYMBOL_PATTERN, " ")], lexicon))
    .filter((utteranceTerms) => !isEvasion(utteranceTerms))
    .filter((utteranceTerms) => !isInterruptedClaim(utteranceTerms, lexicon))
    .filter((utteranceTerms) => !isPromptEcho(utteranceTerms, promptText))
    .flat();
  const countedTerms = terms.filter((term) => COUNTED_KINDS.includes(term.kind));
  if (isCountingOrSpelling(countedTerms)) return "incomplete";

  const tokens = countedTerms.flatMap((term) => term.tokens);
  // A claim may open a real reason ("I am getting up for work"), so it counts as one token.
  const claimTokens = terms.find((term) => term.kind === "awakeClaim")?.tokens.slice(-1) ?? [];
  return isLongEnough([...tokens, ...claimTokens]) ? "correct" : "incomplete";
}
