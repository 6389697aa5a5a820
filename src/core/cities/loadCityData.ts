import type { CityData } from "./CityData";

let cityData: CityData | undefined;

export async function loadCityData(): Promise<CityData> {
  cityData ??= (await import("./generated/cities.json")).default;
  return cityData;
}
