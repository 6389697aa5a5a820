import type { CityData } from "../../src/core/cities/CityData";
import { encodeEntry, type NameKind, PREFIX_FACTORS } from "../../src/core/cities/nameIndex";
import { simplifyName } from "../../src/core/cities/simplifyName";
import { toSearchKey, toSearchWords } from "../../src/core/cities/toSearchKey";
import { groupItems } from "./groupItems";
import type { GeoNamesCity } from "./readGeoNames";

const CAPITAL_WEIGHT_FACTOR = 3;
const ASCII_KEY_PATTERN = /^[a-z0-9]+$/;
const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;

/** GeoNames adds a machine transliteration in lower case of each non-Latin name: "la h xr". */
const TRANSLITERATION_PATTERN = /^[^\p{Lu}]*[a-z][^\p{Lu}]*$/u;

export function getCityWeight({ population, isCapital }: GeoNamesCity): number {
  return Math.max(Math.round(population / 1000), 1) * (isCapital ? CAPITAL_WEIGHT_FACTOR : 1);
}

/**
 * Rejects mixed scripts, which keeps the long Latin strings at one byte a character in memory, and
 * surrogate pairs (mostly Gothic), which the index would split.
 */
function isUsableKey(key: string): boolean {
  return ASCII_KEY_PATTERN.test(key) || /^[^a-z\ud800-\udfff]+$/.test(key);
}

function listKeys(name: string): string[] {
  const abbreviatedName = name.replace(/^(?:Saint|Sankt|Sint)\b/, "St");
  return [
    toSearchKey(name),
    toSearchKey(abbreviatedName),
    simplifyName(toSearchWords(name)).join(""),
  ];
}

/** Returns each key of `city` with its best kind. */
function collectKeys(city: GeoNamesCity): Map<string, NameKind> {
  const nameKeys = [...listKeys(city.name), toSearchKey(city.asciiName)];
  const alternateNames = city.alternateNames.filter((name) => !TRANSLITERATION_PATTERN.test(name));
  const words = toSearchWords(city.name);
  const fragmentKeys = words.map((_, index) => words.slice(index).join(""));
  const initials = [...nameKeys, ...fragmentKeys].map((key) => key.charAt(0));
  // GeoNames does not say which alternate names are current. One in another script, or with the
  // same initial, is usually a translation; the others are mostly historical names.
  const variantKeys = alternateNames
    .filter((name) => !AIRPORT_CODE_PATTERN.test(name))
    .flatMap(listKeys)
    .filter((key) => !ASCII_KEY_PATTERN.test(key) || initials.includes(key.charAt(0)));

  const keys = new Map<string, NameKind>();
  function addKeys(kind: NameKind, newKeys: string[]): void {
    newKeys
      .filter((key) => isUsableKey(key) && !keys.has(key))
      .forEach((key) => keys.set(key, kind));
  }
  addKeys("name", nameKeys);
  addKeys("variant", variantKeys);
  addKeys("alias", alternateNames.map(toSearchKey));
  addKeys("fragment", fragmentKeys);
  return keys;
}

export function buildNameIndex(cities: GeoNamesCity[]): CityData["nameIndex"] {
  const entries = cities
    .flatMap((city, cityIndex) =>
      [...collectKeys(city)].map(([key, kind]) => ({
        key,
        text: encodeEntry(key, kind, cityIndex),
        score: getCityWeight(city) * PREFIX_FACTORS[kind],
      })),
    )
    .sort((left, right) => right.score - left.score);
  const groups = groupItems(entries, ({ key }) => key.charAt(0));
  return Object.fromEntries(
    [...groups].map(([character, group]) => [character, group.map(({ text }) => text).join("")]),
  );
}
