import type { Lexicon } from "./getLexicon";
import type { Term } from "./parseReply";

/** True for 40 and 3, or 200 and 43: `tail` fills the zeros of `head`. */
function isContinuation(head: number, tail: number): boolean {
  if (head < 20 || tail < 1) return false;
  return [10, 100, 1000].some((magnitude) => head % magnitude === 0 && tail < magnitude);
}

/** Returns the number that `parts` state together: two numbers and at most one term between them. */
function joinParts(parts: Term[], lexicon: Lexicon): Term | undefined {
  const head = parts[0]?.value;
  const tail = parts.at(-1)?.value;
  if (parts.length < 2 || head === undefined || tail === undefined) return undefined;

  const tokens = parts.flatMap((part) => part.tokens);
  const match = lexicon.matchNumberWords(tokens, 0).pop();
  if (match?.endIndex === tokens.length) return { kind: "number", tokens, value: match.value };

  const isAdjacent = parts.length === 2 || (head >= 100 && parts[1]?.kind === "stopWord");
  if (!isAdjacent || !isContinuation(head, tail)) return undefined;
  return { kind: "number", tokens, value: head + tail };
}

/** Rejoins numbers that a pause split, such as "forty... three" or "cuarenta... y tres". */
export function mergeSplitNumbers(terms: Term[], lexicon: Lexicon): Term[] {
  const mergedTerms: Term[] = [];
  for (const term of terms) {
    mergedTerms.push(term);
    if (term.kind !== "number") continue;
    for (const partCount of [2, 3]) {
      const parts = mergedTerms.slice(-partCount);
      const number = joinParts(parts, lexicon);
      if (number) mergedTerms.splice(-parts.length, parts.length, number);
    }
  }
  return mergedTerms;
}
