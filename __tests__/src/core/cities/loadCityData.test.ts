import { loadCityData } from "../../../../src/core/cities/loadCityData";
import { toSearchKey } from "../../../../src/core/cities/toSearchKey";
import { loadAllCities } from "../../../../test/prayer/loadAllCities";

describe("loadCityData", () => {
  it("holds 34,000 distinct cities", async () => {
    const cities = await loadAllCities();

    expect(new Set(cities.map((city) => city.id)).size).toBe(34_000);
  });

  it("was generated with the current text folding", async () => {
    const { nameIndex } = await loadCityData();
    const characters = new Set(Object.values(nameIndex).join("").replace(/[|:]/g, ""));

    expect([...characters].filter((character) => toSearchKey(character) !== character)).toEqual([]);
  });
});
