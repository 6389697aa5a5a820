import type { Lexicon } from "./getLexicon";
import type { Term } from "./parseReply";

/** True for a claim with stop words between its tokens, such as "I am so very awake". */
export function isInterruptedClaim(terms: Term[], lexicon: Lexicon): boolean {
  const tokens = terms.flatMap((term) => term.tokens);
  const wordTokens = terms.filter((term) => term.kind === "word").flatMap((term) => term.tokens);
  if (wordTokens.length === 0) return false;

  return lexicon.awakeClaimTokens.some(
    (claimTokens) =>
      wordTokens.every((token) => claimTokens.includes(token)) &&
      claimTokens.every((token) => tokens.includes(token)),
  );
}
