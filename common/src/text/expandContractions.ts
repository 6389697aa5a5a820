const CONTRACTIONS: [pattern: RegExp, longForm: string][] = [
  [/\b(?:can'?t|cannot)\b/g, "can not"],
  [/\bwon'?t\b/g, "will not"],
  [/\bain'?t\b/g, "is not"],
  [/\b(do|does|did|is|are|was|were|has|have|had|could|should|would|must)n'?t\b/g, "$1 not"],
  [/\blet'?s\b/g, "let us"],
  [/\bi'?m\b/g, "i am"],
  [/\b(it|that|what|there)s\b/g, "$1 is"],
  [/\b(you|they)re\b/g, "$1 are"],
  [/\b(i|you|we|they)ve\b/g, "$1 have"],
  [/\b(i|you|they)ll\b/g, "$1 will"],
  [/'s\b/g, " is"],
  [/'re\b/g, " are"],
  [/'ve\b/g, " have"],
  [/'ll\b/g, " will"],
  [/'d\b/g, " would"],
  [/\bgonna\b/g, "going to"],
  [/\bwanna\b/g, "want to"],
  [/\bgotta\b/g, "got to"],
  [/\blemme\b/g, "let me"],
  [/\bgimme\b/g, "give me"],
  [/\bdunno\b/g, "do not know"],
];

/** Rewrites the English contractions in `foldedText`, including those typed without an apostrophe. */
export function expandContractions(foldedText: string): string {
  return CONTRACTIONS.reduce(
    (text, [pattern, longForm]) => text.replace(pattern, longForm),
    foldedText,
  );
}
