import { type CityData, getItem } from "../../src/core/cities/CityData";
import { createNumberColumn } from "../../src/core/cities/numberColumn";
import { buildCountry, buildCountryNames, buildRegion } from "./buildAreas";
import { buildNameIndex, getCityWeight } from "./buildNameIndex";
import { groupItems } from "./groupItems";
import type { GeoNamesCity } from "./readGeoNames";

/** Three decimals are about 100 m, or a quarter of a second of prayer time. */
const DEGREE_SCALE = 1000;

function listNameOffsets(cities: GeoNamesCity[]): number[] {
  const offsets = [0];
  for (const [index, { name }] of cities.entries())
    offsets.push(getItem(offsets, index) + name.length);
  return offsets;
}

function getRegionId({ countryCode, regionCode }: GeoNamesCity): string {
  return `${countryCode}.${regionCode}`;
}

function listCountryCodes(cities: GeoNamesCity[]): string[] {
  return [...new Set(cities.map((city) => city.countryCode))].sort();
}

export function buildCityData(cities: GeoNamesCity[]): CityData {
  const countryCodes = listCountryCodes(cities);
  const citiesByRegion = groupItems(cities, getRegionId);
  const regionIds = [...citiesByRegion.keys()];
  const timeZoneIds = [...new Set(cities.map((city) => city.timeZone))].sort();
  return {
    cities: {
      count: cities.length,
      ids: createNumberColumn(cities.map((city) => city.id)),
      names: cities.map((city) => city.name).join(""),
      nameOffsets: createNumberColumn(listNameOffsets(cities)),
      lats: createNumberColumn(
        cities.map((city) => city.lat),
        DEGREE_SCALE,
      ),
      lngs: createNumberColumn(
        cities.map((city) => city.lng),
        DEGREE_SCALE,
      ),
      elevationsM: createNumberColumn(cities.map((city) => city.elevationM)),
      weights: createNumberColumn(cities.map(getCityWeight)),
      regionIndexes: createNumberColumn(cities.map((city) => regionIds.indexOf(getRegionId(city)))),
      timeZoneIndexes: createNumberColumn(cities.map((city) => timeZoneIds.indexOf(city.timeZone))),
    },
    regions: [...citiesByRegion.values()].map(([city]) => buildRegion(city, countryCodes)),
    countries: countryCodes.map(buildCountry),
    countryNames: buildCountryNames(countryCodes),
    timeZones: timeZoneIds.map((id) => ({
      id,
      countryCodes: listCountryCodes(cities.filter((city) => city.timeZone === id)),
    })),
    nameIndex: buildNameIndex(cities),
  };
}
