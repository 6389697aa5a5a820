import type { InterfaceLocaleTag } from "@wakeline/common/locales/locales";

import type { NumberColumn } from "./numberColumn";

/**
 * The format of generated/cities.json. It consists of flat columns and long strings, so that it is
 * searchable as loaded, without a pass over every city.
 *
 * A "key" is the result of `toSearchKey`. In a key list, KEY_SEPARATOR surrounds each key.
 */
export interface CityData {
  /** Parallel columns, the most populous city first. */
  cities: {
    count: number;
    ids: NumberColumn;
    /** All names, concatenated. A name runs from its offset to the next one. */
    names: string;
    nameOffsets: NumberColumn;
    lats: NumberColumn;
    lngs: NumberColumn;
    elevationsM: NumberColumn;
    /** The search weight of a city: its population in thousands, raised for a capital. */
    weights: NumberColumn;
    regionIndexes: NumberColumn;
    timeZoneIndexes: NumberColumn;
  };
  regions: { name: string; countryIndex: number; keyList: string }[];
  countries: { code: string; keyList: string; translatedKeyList: string }[];
  /** For each locale, the names of `countries`, joined by KEY_SEPARATOR. */
  countryNames: Partial<Record<InterfaceLocaleTag, string>>;
  timeZones: { id: string; countryCodes: string[] }[];
  /** For each first UTF-16 unit of a key, its entries; see nameIndex.ts. */
  nameIndex: Partial<Record<string, string>>;
}

export const KEY_SEPARATOR = "|";

/** Reads an array at an index that came from the data itself. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be between 0 and ${items.length - 1}, received ${index}`);
  }
  return item;
}
