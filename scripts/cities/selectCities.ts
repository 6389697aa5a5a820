import { groupItems } from "./groupItems";
import type { GeoNamesCity } from "./readGeoNames";

/**
 * Selects the first `cityCount` of `cities`, making room for every capital and for the first city
 * of each country's time zones, so that the pickers and the nearest-city lookup cover them all.
 */
export function selectCities(cities: GeoNamesCity[], cityCount: number): GeoNamesCity[] {
  const zoneGroups = groupItems(cities, (city) => `${city.countryCode} ${city.timeZone}`);
  const prioritizedCities = new Set([
    ...cities.filter((city) => city.isCapital),
    ...[...zoneGroups.values()].map(([firstCity]) => firstCity),
    ...cities,
  ]);
  const selectedCities = new Set([...prioritizedCities].slice(0, cityCount));
  return cities.filter((city) => selectedCities.has(city));
}
