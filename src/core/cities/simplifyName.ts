const EXPANSIONS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
  ["ft", "fort"],
  ["mt", "mount"],
]);

// Articles, including the assimilated forms of the Arabic one, and words for "city".
const OPTIONAL_START_PATTERN =
  /^(?:(?:the|el|a(?:l|d|dh|n|r|s|sh|t|th|z)|kota|city of|г|город|مدينه) |ال(?=...))/;
const OPTIONAL_END_PATTERN = /(?: city| shi| si|市|시)$/;

/** Expands the abbreviations in the search words of a name, and drops its optional words. */
export function simplifyName(words: string[]): string[] {
  return words
    .map((word) => EXPANSIONS.get(word) ?? word)
    .join(" ")
    .replace(OPTIONAL_START_PATTERN, "")
    .replace(OPTIONAL_END_PATTERN, "")
    .split(" ");
}
