import type { InterfaceLocaleTag } from "@wakeline/common/locales/locales";

import type { City } from "../../models/City";
import { type CityData, getItem, KEY_SEPARATOR } from "./CityData";
import { readNumber } from "./numberColumn";

/** Returns the name of each of `data.countries`. */
export function readCountryNames(data: CityData, locale: InterfaceLocaleTag): string[] {
  return data.countryNames[locale]?.split(KEY_SEPARATOR) ?? data.countries.map(({ code }) => code);
}

export function readCities(
  data: CityData,
  cityIndexes: number[],
  locale: InterfaceLocaleTag,
): City[] {
  const { cities } = data;
  const countryNames = readCountryNames(data, locale);
  return cityIndexes.map((index) => {
    const region = getItem(data.regions, readNumber(cities.regionIndexes, index));
    return {
      id: readNumber(cities.ids, index),
      name: cities.names.slice(
        readNumber(cities.nameOffsets, index),
        readNumber(cities.nameOffsets, index + 1),
      ),
      regionName: region.name,
      countryCode: getItem(data.countries, region.countryIndex).code,
      countryName: getItem(countryNames, region.countryIndex),
      lat: readNumber(cities.lats, index),
      lng: readNumber(cities.lngs, index),
      timeZone: getItem(data.timeZones, readNumber(cities.timeZoneIndexes, index)).id,
      elevationM: readNumber(cities.elevationsM, index),
    };
  });
}
