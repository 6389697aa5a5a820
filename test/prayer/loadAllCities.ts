import { loadCityData } from "../../src/core/cities/loadCityData";
import { readCities } from "../../src/core/cities/readCities";
import type { City } from "../../src/models/City";

export async function loadAllCities(): Promise<City[]> {
  const data = await loadCityData();
  return readCities(data, [...Array(data.cities.count).keys()], "en");
}
