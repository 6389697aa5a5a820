// The index holds one string for each first character. Its entries are sorted by descending prefix
// score, so a native string search meets the best matches first and can stop early. An entry is:
// ENTRY_START, the key without its first character, KEY_END, the kind's digit, the city's index.
import { type CityData, getItem } from "./CityData";
import { readNumber } from "./numberColumn";

/**
 * - name: the displayed name.
 * - variant: another spelling or script of it.
 * - alias: an unrelated name, often a historical one.
 * - fragment: the displayed name without its first words.
 */
const NAME_KINDS = ["name", "variant", "alias", "fragment"] as const;

export type NameKind = (typeof NAME_KINDS)[number];

export interface NameMatch {
  cityIndex: number;
  score: number;
}

/** A match scores the city's weight times one of these factors. */
export const PREFIX_FACTORS: Record<NameKind, number> = {
  name: 1,
  variant: 0.1,
  alias: 0.02,
  fragment: 0.05,
};
const EXACT_FACTORS: Record<NameKind, number> = { name: 300, variant: 75, alias: 2.5, fragment: 2 };

const ENTRY_START = "|";
const KEY_END = ":";
const CITY_INDEX_RADIX = 36;
const CITY_INDEX_LENGTH = 3;

const MIN_FUZZY_KEY_LENGTH = 5;
const MAX_FUZZY_KEY_LENGTH = 24;

/** A fuzzy search is slow, so it reads only this many characters: about the best 1,500 entries. */
const FUZZY_SCAN_LENGTH = 20_000;

export function encodeEntry(key: string, kind: NameKind, cityIndex: number): string {
  const encodedIndex = cityIndex.toString(CITY_INDEX_RADIX).padStart(CITY_INDEX_LENGTH, "0");
  return `${ENTRY_START}${key.slice(1)}${KEY_END}${NAME_KINDS.indexOf(kind)}${encodedIndex}`;
}

function decodeEntry(
  data: CityData,
  entries: string,
  entryOffset: number,
  factors: Record<NameKind, number>,
): NameMatch {
  const kindOffset = entries.indexOf(KEY_END, entryOffset) + 1;
  const kind = getItem(NAME_KINDS, Number(entries[kindOffset]));
  const encodedIndex = entries.slice(kindOffset + 1, kindOffset + 1 + CITY_INDEX_LENGTH);
  const cityIndex = parseInt(encodedIndex, CITY_INDEX_RADIX);
  return { cityIndex, score: readNumber(data.cities.weights, cityIndex) * factors[kind] };
}

/** Returns the best `limit` names that equal `key`, or with `isExact` false, that start with it. */
export function findNameMatches(
  data: CityData,
  key: string,
  { isExact, limit }: { isExact: boolean; limit: number },
): NameMatch[] {
  const entries = data.nameIndex[key.charAt(0)] ?? "";
  const searchText = `${ENTRY_START}${key.slice(1)}${isExact ? KEY_END : ""}`;
  const factors = isExact ? EXACT_FACTORS : PREFIX_FACTORS;
  const matches: NameMatch[] = [];
  let entryOffset = entries.indexOf(searchText);
  while (entryOffset !== -1 && matches.length < limit) {
    matches.push(decodeEntry(data, entries, entryOffset, factors));
    entryOffset = entries.indexOf(searchText, entryOffset + 1);
  }
  return matches;
}

/** Returns the larger cities' names that differ from `key` by one edit after its first letter. */
export function findFuzzyMatches(data: CityData, key: string): NameMatch[] {
  if (key.length < MIN_FUZZY_KEY_LENGTH || key.length > MAX_FUZZY_KEY_LENGTH) return [];
  // A key has only letters and digits, so it needs no escaping.
  const rest = key.slice(1);
  const editPatterns = rest.split("").flatMap((character, index) => {
    const before = rest.slice(0, index);
    const after = rest.slice(index + 1);
    const insertedDeletedOrReplaced = `${before}[^${KEY_END}]?${character}?${after}`;
    const transposed = `${before}${after.charAt(0)}${character}${after.slice(1)}`;
    return [insertedDeletedOrReplaced, transposed];
  });
  const pattern = new RegExp(`[${ENTRY_START}](?:${editPatterns.join("|")})${KEY_END}`, "g");
  const entries = data.nameIndex[key.charAt(0)] ?? "";
  return [...entries.slice(0, FUZZY_SCAN_LENGTH).matchAll(pattern)].map(({ index }) =>
    decodeEntry(data, entries, index, EXACT_FACTORS),
  );
}
