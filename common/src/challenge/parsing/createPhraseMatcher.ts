export interface PhraseMatch<Value> {
  value: Value;
  /** The index after the last matched token. */
  endIndex: number;
}

/** Returns the phrases that start at `tokens[startIndex]`, shortest first. */
export type PhraseMatcher<Value> = (tokens: string[], startIndex: number) => PhraseMatch<Value>[];

/**
 * Matches runs of whole tokens against `valueByKey`, whose keys have no spaces. "forty three",
 * "forty-three" and "fortythree" are therefore one phrase, and so is a phrase in a script without
 * spaces.
 */
export function createPhraseMatcher<Value>(valueByKey: Map<string, Value>): PhraseMatcher<Value> {
  const maxLengthByInitial = new Map<string, number>();
  for (const key of valueByKey.keys()) {
    const initial = key.charAt(0);
    maxLengthByInitial.set(initial, Math.max(key.length, maxLengthByInitial.get(initial) ?? 0));
  }

  return (tokens, startIndex) => {
    const maxLength = maxLengthByInitial.get(tokens[startIndex]?.charAt(0) ?? "") ?? 0;
    const matches: PhraseMatch<Value>[] = [];
    let key = "";
    for (let index = startIndex; index < tokens.length && key.length < maxLength; index++) {
      key += tokens[index];
      const value = valueByKey.get(key);
      if (value !== undefined) matches.push({ value, endIndex: index + 1 });
    }
    return matches;
  };
}
