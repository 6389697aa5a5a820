import type { InterfaceLocaleTag } from "@wakeline/common/locales/locales";

import { getItem } from "./CityData";
import { loadCityData } from "./loadCityData";
import { matchesCountry } from "./matchesQualifier";
import { readCountryNames } from "./readCities";
import { toSearchKey } from "./toSearchKey";

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** Returns the countries that match `query` in any language, named and sorted for `locale`. */
export async function listCountries(locale: InterfaceLocaleTag, query = ""): Promise<Country[]> {
  const data = await loadCityData();
  const names = readCountryNames(data, locale);
  const key = toSearchKey(query);
  const collator = new Intl.Collator(locale);
  return data.countries
    .flatMap((country, index) => {
      const name = getItem(names, index);
      const isMatch = matchesCountry(country, key) || toSearchKey(name).includes(key);
      return isMatch ? [{ code: country.code, name }] : [];
    })
    .sort((left, right) => collator.compare(left.name, right.name));
}
