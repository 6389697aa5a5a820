import fc from "fast-check";

import { MAX_CITY_QUERY_LENGTH, searchCities } from "../../../../src/core/cities/searchCities";
import { loadAllCities } from "../../../../test/prayer/loadAllCities";

async function findFirstLabel(query: string) {
  const [city] = await searchCities(query);
  return `${city?.name}, ${city?.countryCode}`;
}

describe("searchCities", () => {
  it("returns a city with its region, country and zone", async () => {
    const [city] = await searchCities("dearborn");

    expect(city).toEqual({
      id: 4990510,
      name: "Dearborn",
      regionName: "Michigan",
      countryCode: "US",
      countryName: "United States",
      lat: 42.322,
      lng: -83.176,
      timeZone: "America/Detroit",
      elevationM: expect.closeTo(180, -2),
    });
  });

  it("names the country in the given locale", async () => {
    const [city] = await searchCities("cairo", "ar");

    expect(city?.countryName).toBe("مصر");
  });

  it.each([
    ["  MANCH ", "Manchester, GB"],
    ["IZMIR", "İzmir, TR"],
    ["diyarbakir", "Diyarbakır, TR"],
    ["hà nội", "Hanoi, VN"],
    ["xi an", "Xi’an, CN"],
    ["stoke on trent", "Stoke-on-Trent, GB"],
    ["ｔｏｋｙｏ", "Tokyo, JP"],
    ["مَكَّة", "Mecca, SA"],
    ["القاهره", "Cairo, EG"],
  ])("ignores case, accents and punctuation in %j", async (query, expected) => {
    expect(await findFirstLabel(query)).toBe(expected);
  });

  it.each([
    ["cologne", "Köln, DE"],
    ["wien", "Vienna, AT"],
    ["bombay", "Mumbai, IN"],
    ["المدينة المنورة", "Medina, SA"],
    ["لاہور", "Lahore, PK"],
    ["চট্টগ্রাম", "Chattogram, BD"],
    ["Ташкент", "Tashkent, UZ"],
    ["서울", "Seoul, KR"],
  ])("finds a city by its other name %j", async (query, expected) => {
    expect(await findFirstLabel(query)).toBe(expected);
  });

  it.each([
    ["birmingham", "Birmingham, GB"],
    ["york", "York, GB"],
    ["islamabad", "Islamabad, PK"],
    ["geneva", "Genève, CH"],
  ])("ranks the best-known city first for %j", async (query, expected) => {
    expect(await findFirstLabel(query)).toBe(expected);
  });

  it.each([
    ["tripoli lebanon", "Tripoli, LB"],
    ["tripoli leb", "Tripoli, LB"],
    ["طرابلس، لبنان", "Tripoli, LB"],
    ["córdoba, españa", "Córdoba, ES"],
    ["hyderabad (PK)", "Hyderabad, PK"],
    ["paris tx", "Paris, US"],
    ["birmingham, alabama, usa", "Birmingham, US"],
    ["perth uk", "Perth, GB"],
    ["victoria bc", "Victoria, CA"],
  ])("narrows %j by region or country", async (query, expected) => {
    expect(await findFirstLabel(query)).toBe(expected);
  });

  it.each([
    ["st etienne", "Saint-Étienne, FR"],
    ["ft. worth", "Fort Worth, US"],
    ["اسكندرية", "Alexandria, EG"],
    ["г. Казань", "Kazan, RU"],
    ["münchen, bayern", "Munich, DE"],
  ])("tolerates the abbreviated, missing or extra word in %j", async (query, expected) => {
    expect(await findFirstLabel(query)).toBe(expected);
  });

  it.each(["manchster", "manchesster", "manchestor", "manhcester", "manchesterr"])(
    "tolerates the typing error in %j",
    async (query) => {
      expect(await findFirstLabel(query)).toBe("Manchester, GB");
    },
  );

  it.each([
    "",
    "  ",
    ",",
    ".*",
    "qqqqzzzz",
    "constructor zz",
    "london".padEnd(MAX_CITY_QUERY_LENGTH + 1),
  ])("finds nothing for %j", async (query) => {
    expect(await searchCities(query)).toEqual([]);
  });

  it("finds a sample of all cities by their displayed text", async () => {
    const cities = (await loadAllCities()).filter((_, index) => index % 20 === 0);

    for (const city of cities) {
      expect(
        await searchCities(`${city.name}, ${city.regionName}, ${city.countryName}`),
      ).toContainEqual(city);
    }
  });

  it("returns at most 20 distinct cities for any text", async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: "binary" })), async (query) => {
        const ids = (await searchCities(query)).map((city) => city.id);

        expect(ids).toEqual([...new Set(ids)].slice(0, 20));
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});
