/** Each pattern matches a clause at the start of the text. The earliest end wins. */
const CLAUSE_PATTERNS = [
  // A sentence. The space keeps "3.5" whole.
  /^.*?[\p{Sentence_Terminal}…។]["'”’»)]*\s/su,
  // A line, or a sentence in a script without spaces.
  /^.*?[\n。！？]/su,
  // A clause that is long enough to be synthesized with a natural intonation.
  /^.{24,}?(?:[,;:،؛—]\s|[，、；])/su,
  // Text without punctuation, as in Thai.
  /^.{100,}?\s/su,
  /^.{160}/su,
];

/** Some servers leave a model's reasoning in the content, between these tags. */
const REASONING_START = "<think>";
const REASONING_BLOCK = /<think>.*?<\/think>/gs;

const UNSPOKEN_CHARACTERS = /[*_#`~]|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\uFE0F/gu;

function findClauseLength(text: string): number | null {
  const lengths = CLAUSE_PATTERNS.flatMap((pattern) => pattern.exec(text)?.[0].length ?? []);
  return lengths.length > 0 ? Math.min(...lengths) : null;
}

function* cleanClause(clause: string): Generator<string> {
  const text = clause.replace(UNSPOKEN_CHARACTERS, "").replace(/\s+/g, " ").trim();
  if (/[\p{L}\p{N}]/u.test(text)) yield text;
}

/** Yields the speakable clauses of a streamed reply, each as soon as it is complete. */
export async function* splitClauses(tokens: AsyncIterable<string>): AsyncGenerator<string> {
  let text = "";
  for await (const token of tokens) {
    text = (text + token).replace(REASONING_BLOCK, "");
    if (text.includes(REASONING_START)) continue;

    for (let length = findClauseLength(text); length !== null; length = findClauseLength(text)) {
      yield* cleanClause(text.slice(0, length));
      text = text.slice(length);
    }
  }
  if (!text.includes(REASONING_START)) yield* cleanClause(text);
}
