import type { Grade } from "../Challenge";
import type { Lexicon } from "../parsing/getLexicon";
import { listCanonicalTokens, parseReply } from "../parsing/parseReply";

/** Passes a reply that contains `phrase`, interrupted by nothing but filler or a repeated word. */
export function gradeRepeat(phrase: string, utterances: string[], lexicon: Lexicon): Grade {
  const expectedText = parseReply([phrase], lexicon).flatMap(listCanonicalTokens).join("");
  const terms = parseReply(utterances, lexicon);

  // The length of `expectedText` matched by each attempt in progress. Any token may start one.
  let offsets: number[] = [];
  let previousToken = "";
  for (const term of terms) {
    const offsetsBeforeTerm = offsets;
    for (const token of listCanonicalTokens(term)) {
      const nextOffsets = [0, ...offsets]
        .filter((offset) => expectedText.startsWith(token, offset))
        .map((offset) => offset + token.length);
      if (nextOffsets.includes(expectedText.length)) return "correct";
      offsets = token === previousToken ? [...new Set([...offsets, ...nextOffsets])] : nextOffsets;
      previousToken = token;
    }
    if (term.kind === "filler") offsets = [...new Set([...offsetsBeforeTerm, ...offsets])];
  }

  const isAttempt = terms.some((term) => term.kind === "word");
  return isAttempt && offsets.length === 0 ? "incorrect" : "incomplete";
}
