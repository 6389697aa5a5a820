import type { CityData } from "./CityData";

let cityData: CityData | undefined;

export async function loadCityData(): Promise<CityData> {
  cityData ??= (await import("./generated/cities.json")).default;
  return cityData;
}

/** Call this when the city search opens, so that the first keystroke finds the data loaded. */
export async function preloadCities(): Promise<void> {
  await loadCityData();
}
