import { DEFAULT_LOCALE_TAG, type InterfaceLocaleTag } from "@wakeline/common/locales/locales";

import type { City } from "../../models/City";
import type { CityData } from "./CityData";
import { loadCityData } from "./loadCityData";
import { matchesQualifier } from "./matchesQualifier";
import { findFuzzyMatches, findNameMatches, type NameMatch } from "./nameIndex";
import { readCities } from "./readCities";
import { simplifyName } from "./simplifyName";
import { toSearchWords } from "./toSearchKey";

export const MAX_CITY_QUERY_LENGTH = 100;

const MAX_RESULT_COUNT = 20;

/** Exceeds the result count because one city has many names. */
const MAX_CANDIDATE_COUNT = 150;

const QUALIFIER_START_PATTERN = /[,،，、(]/;

function findExactMatches(data: CityData, words: string[]): NameMatch[] {
  return findNameMatches(data, words.join(""), { isExact: true, limit: MAX_CANDIDATE_COUNT });
}

function findAllMatches(data: CityData, words: string[]): NameMatch[] {
  return [
    ...findExactMatches(data, words),
    ...findNameMatches(data, words.join(""), { isExact: false, limit: MAX_CANDIDATE_COUNT }),
  ];
}

/** Returns the indexes of the matched cities that lie in `qualifierWords`, best first. */
function rankMatches(
  data: CityData,
  matches: NameMatch[],
  qualifierWords: string[] = [],
): number[] {
  const qualifier = qualifierWords.join("");
  const cityIndexes = matches
    .sort((left, right) => right.score - left.score)
    .map(({ cityIndex }) => cityIndex);
  return [...new Set(cityIndexes)].filter(
    (cityIndex) => qualifier === "" || matchesQualifier(data, cityIndex, qualifier),
  );
}

/** Reads all of `words` as a name, then ever more of its last words as a region or country. */
function searchWords(data: CityData, words: string[]): number[] {
  const cityIndexes: number[] = [];
  for (let nameLength = words.length; nameLength > 0; nameLength -= 1) {
    // Once there are results, a shorter name must be complete: "la paz" is not "la…" in "Paz…".
    const findMatches = cityIndexes.length === 0 ? findAllMatches : findExactMatches;
    const matches = findMatches(data, words.slice(0, nameLength));
    cityIndexes.push(...rankMatches(data, matches, words.slice(nameLength)));
  }
  return cityIndexes;
}

/** Tries looser readings of a query that matched nothing. */
function searchLoosely(data: CityData, nameWords: string[], qualifierWords: string[]): number[] {
  const cityIndexes = searchWords(data, [...simplifyName(nameWords), ...qualifierWords]);
  if (cityIndexes.length > 0) return cityIndexes;

  const exactMatches = findExactMatches(data, nameWords);
  const matches =
    exactMatches.length > 0 ? exactMatches : findFuzzyMatches(data, nameWords.join(""));
  // The qualifier may be a county or a translated region, which the data lacks.
  return [...rankMatches(data, matches, qualifierWords), ...rankMatches(data, matches)];
}

function findCityIndexes(data: CityData, query: string): number[] {
  const words = toSearchWords(query);
  const nameWords = toSearchWords(query.split(QUALIFIER_START_PATTERN)[0] ?? "");
  const qualifierWords = words.slice(nameWords.length);
  const qualifiedMatches = qualifierWords.length > 0 ? findAllMatches(data, nameWords) : [];
  const cityIndexes = [
    ...rankMatches(data, qualifiedMatches, qualifierWords),
    ...searchWords(data, words),
  ];
  return cityIndexes.length > 0 ? cityIndexes : searchLoosely(data, nameWords, qualifierWords);
}

/**
 * Returns the cities whose name, in any language, starts with `query`, best match first. A region,
 * a country or both may follow the name. `locale` selects the language of `City.countryName`.
 */
export async function searchCities(
  query: string,
  locale: InterfaceLocaleTag = DEFAULT_LOCALE_TAG,
): Promise<City[]> {
  if (query.length > MAX_CITY_QUERY_LENGTH) return [];
  const data = await loadCityData();
  const cityIndexes = [...new Set(findCityIndexes(data, query))].slice(0, MAX_RESULT_COUNT);
  return readCities(data, cityIndexes, locale);
}
