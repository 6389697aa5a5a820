import { listCountries } from "../../../../src/core/cities/listCountries";

describe("listCountries", () => {
  it("names and sorts the countries for the locale", async () => {
    expect((await listCountries("de")).slice(0, 2)).toEqual([
      { code: "AF", name: "Afghanistan" },
      { code: "EG", name: "Ägypten" },
    ]);
  });
});
