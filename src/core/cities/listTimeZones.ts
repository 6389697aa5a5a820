import type { CityData } from "./CityData";
import { loadCityData } from "./loadCityData";

/** Returns the IANA zones of `countryCode`, then all the others. */
export async function listTimeZones(countryCode: string): Promise<CityData["timeZones"]> {
  const { timeZones } = await loadCityData();
  return [
    ...timeZones.filter(({ countryCodes }) => countryCodes.includes(countryCode)),
    ...timeZones.filter(({ countryCodes }) => !countryCodes.includes(countryCode)),
  ];
}
