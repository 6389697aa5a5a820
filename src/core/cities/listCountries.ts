import type { InterfaceLocaleTag } from "@wakeline/common/locales/locales";

import { getItem } from "./CityData";
import { loadCityData } from "./loadCityData";
import { readCountryNames } from "./readCities";

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** Returns the countries, named and sorted for `locale`. */
export async function listCountries(locale: InterfaceLocaleTag): Promise<Country[]> {
  const data = await loadCityData();
  const names = readCountryNames(data, locale);
  const collator = new Intl.Collator(locale);
  return data.countries
    .map(({ code }, index) => ({ code, name: getItem(names, index) }))
    .sort((left, right) => collator.compare(left.name, right.name));
}
