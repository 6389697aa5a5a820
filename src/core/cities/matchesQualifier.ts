import { type CityData, getItem, KEY_SEPARATOR } from "./CityData";
import { readNumber } from "./numberColumn";

/** A shorter prefix starts the name of most countries in one language or another. */
const MIN_TRANSLATED_PREFIX_LENGTH = 4;

function matchesCountry(country: CityData["countries"][number], qualifier: string): boolean {
  const prefix = `${KEY_SEPARATOR}${qualifier}`;
  const isShort = qualifier.length < MIN_TRANSLATED_PREFIX_LENGTH;
  return (
    country.keyList.includes(prefix) ||
    country.translatedKeyList.includes(isShort ? `${prefix}${KEY_SEPARATOR}` : prefix)
  );
}

/** Tells whether the key `qualifier` begins the city's region, its country, or both in turn. */
export function matchesQualifier(data: CityData, cityIndex: number, qualifier: string): boolean {
  const region = getItem(data.regions, readNumber(data.cities.regionIndexes, cityIndex));
  const country = getItem(data.countries, region.countryIndex);
  if (region.keyList.includes(`${KEY_SEPARATOR}${qualifier}`)) return true;
  if (matchesCountry(country, qualifier)) return true;
  return region.keyList
    .split(KEY_SEPARATOR)
    .some(
      (key) =>
        key !== "" &&
        qualifier.startsWith(key) &&
        matchesCountry(country, qualifier.slice(key.length)),
    );
}
