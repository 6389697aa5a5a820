import type { CityData } from "./CityData";
import { loadCityData } from "./loadCityData";
import { toSearchKey } from "./toSearchKey";

/** Returns the IANA zones whose id contains `query`: those of `countryCode`, then the others. */
export async function listTimeZones(
  countryCode: string,
  query = "",
): Promise<CityData["timeZones"]> {
  const { timeZones } = await loadCityData();
  const key = toSearchKey(query);
  const matches = timeZones.filter(({ id }) => toSearchKey(id).includes(key));
  return [
    ...matches.filter(({ countryCodes }) => countryCodes.includes(countryCode)),
    ...matches.filter(({ countryCodes }) => !countryCodes.includes(countryCode)),
  ];
}
