import fc from "fast-check";

import { computePrayerTimes } from "../../../../src/core/prayer/computePrayerTimes";
import { createCityLocation } from "../../../../src/core/prayer/createLocation";
import { createPrayerConfig } from "../../../../src/core/prayer/createPrayerConfig";
import { mapTimeNames, NO_OFFSETS } from "../../../../src/core/prayer/timeRecords";
import { addDaysToDate, listDates } from "../../../../src/core/time/localDate";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../../src/core/time/units";
import { toEpochMs, toLocalDate, toLocalTime } from "../../../../src/core/time/zonedTime";
import {
  ASR_SCHOOLS,
  HIGH_LATITUDE_RULE_IDS,
  PRAYER_METHOD_IDS,
  PRAYER_TIME_NAMES,
  type PrayerConfig,
} from "../../../../src/models/PrayerConfig";
import { buildPrayerConfig, PRAYER_LOCATIONS } from "../../../../test/prayer/buildPrayerConfig";
import { loadAllCities } from "../../../../test/prayer/loadAllCities";

const PROPERTY_OPTIONS = { seed: 1448, numRuns: 3000 };

const dateArbitrary = fc
  .integer({ min: 0, max: 30 * 365 })
  .map((dayCount) => addDaysToDate("2026-01-01", dayCount));

/** Expects increasing whole minutes from Fajr to the next day's Fajr. */
function expectValidTimes(config: PrayerConfig, date: string) {
  const times = computePrayerTimes(config, date);
  const nextFajrMs = computePrayerTimes(config, addDaysToDate(date, 1)).fajr;
  const minutes = [...PRAYER_TIME_NAMES.map((name) => times[name]), nextFajrMs].map(
    (epochMs) => epochMs / MINUTE_MS,
  );
  expect(minutes).toEqual(
    [...new Set(minutes.filter(Number.isInteger))].sort((left, right) => left - right),
  );
}

describe("computePrayerTimes", () => {
  it.each([
    ["JAKIM", "kualaLumpur", "2026-01-01", "06:06"],
    ["Habous", "casablanca", "2026-10-07", "05:01"],
    ["Islamiska förbundet", "stockholm", "2026-01-02", "06:04"],
    ["the Egyptian Survey Authority", "cairo", "2025-09-01", "05:02"],
  ] as const)(
    "is within a minute of the Fajr that %s published",
    (_authority, cityName, date, expected) => {
      const config = buildPrayerConfig(cityName);

      const errorMs =
        computePrayerTimes(config, date).fajr - toEpochMs(date, expected, config.location.timeZone);

      expect(Math.abs(errorMs)).toBeLessThanOrEqual(MINUTE_MS);
    },
  );

  it.each([
    [{}, "16:49"],
    [{ asrSchool: "standard" }, "16:01"],
  ] as const)("computes Asr in Karachi with %j as %s", (overrides, expected) => {
    const { asr } = computePrayerTimes(buildPrayerConfig("karachi", overrides), "2027-02-15");

    expect(toLocalTime(asr, "Asia/Karachi")).toBe(expected);
  });

  it.each([
    [120, "2027-02-15", {}],
    [90, "2027-03-15", {}],
    [120, "2027-02-08", {}],
    [90, "2027-02-08", { hijriAdjustmentDays: -1 }],
    [120, "2027-02-15", { highLatitudeRule: "seventhOfNight" }],
  ] as const)(
    "puts Umm al-Qura's Isha %i min after Maghrib on %s with %j",
    (expectedMin, date, overrides) => {
      const { maghrib, isha } = computePrayerTimes(buildPrayerConfig("makkah", overrides), date);

      expect(isha - maghrib).toBe(expectedMin * MINUTE_MS);
    },
  );

  it.each(HIGH_LATITUDE_RULE_IDS)(
    "separates Isha from Fajr in Oslo at midsummer under %s",
    (highLatitudeRule) => {
      const config = buildPrayerConfig("oslo", { highLatitudeRule });

      const gapMs =
        computePrayerTimes(config, "2027-06-22").fajr -
        computePrayerTimes(config, "2027-06-21").isha;

      expect(gapMs).toBeGreaterThan(45 * MINUTE_MS);
    },
  );

  it.each([
    ["middleOfNight", 155],
    ["twilightAngle", 93],
    ["fifthOfNight", 69],
    ["seventhOfNight", 45],
  ] as const)(
    "limits dawn under %s to %i min of Oslo's shortest night",
    (highLatitudeRule, expectedMin) => {
      const config = buildPrayerConfig("oslo", { method: "muslimWorldLeague", highLatitudeRule });

      const { fajr, sunrise } = computePrayerTimes(config, "2027-06-21");

      expect((sunrise - fajr) / MINUTE_MS).toBe(expectedMin);
    },
  );

  it("moves Fajr gradually into and out of polar day and night", () => {
    const config = buildPrayerConfig("tromso", { highLatitudeRule: "twilightAngle" });

    const changesMs = listDates("2027-01-01", 365).map((date) =>
      Math.abs(
        computePrayerTimes(config, addDaysToDate(date, 1)).fajr -
          computePrayerTimes(config, date).fajr -
          DAY_MS,
      ),
    );

    expect(Math.max(...changesMs)).toBeLessThan(HOUR_MS / 4);
  });

  it("delays Maghrib past sunset for a method with a Maghrib angle", () => {
    const sunsetMs = computePrayerTimes(buildPrayerConfig("cairo"), "2027-03-21").maghrib;

    const { maghrib } = computePrayerTimes(
      buildPrayerConfig("cairo", { method: "iran" }),
      "2027-03-21",
    );

    expect(maghrib - sunsetMs).toBe(17 * MINUTE_MS);
  });

  it("delays Maghrib with elevation in Morocco", () => {
    const location = { ...PRAYER_LOCATIONS.casablanca, elevationM: 1500 };
    const seaLevelMs = computePrayerTimes(buildPrayerConfig("casablanca"), "2027-03-01").maghrib;

    const { maghrib } = computePrayerTimes(createPrayerConfig(location), "2027-03-01");

    expect(maghrib - seaLevelMs).toBe(4 * MINUTE_MS);
  });

  it("adds an offset to its own prayer only", () => {
    const times = computePrayerTimes(buildPrayerConfig("cairo"), "2027-03-01");
    const config = buildPrayerConfig("cairo", { offsetsMin: { ...NO_OFFSETS, fajr: -7 } });

    expect(computePrayerTimes(config, "2027-03-01")).toEqual({
      ...times,
      fajr: times.fajr - 7 * MINUTE_MS,
    });
  });

  it("keeps the requested date beyond the date line", () => {
    const { fajr } = computePrayerTimes(buildPrayerConfig("apia"), "2027-03-01");

    expect(toLocalDate(fajr, "Pacific/Apia")).toBe("2027-03-01");
  });

  it("returns valid times for a zone that the phone does not know", () => {
    const location = { ...PRAYER_LOCATIONS.apia, timeZone: "Pacific/Unknown" };

    expectValidTimes(buildPrayerConfig("apia", { location }), "2027-03-01");
  });

  it.each(["2027-02-30", "1 March 2027", ""])("rejects the date %j", (date) => {
    expect(() => computePrayerTimes(buildPrayerConfig("cairo"), date)).toThrow(RangeError);
  });

  it("returns valid, ordered times on the requested date for any city", async () => {
    const cities = await loadAllCities();

    fc.assert(
      fc.property(fc.constantFrom(...cities), dateArbitrary, (city, date) => {
        const config = createPrayerConfig(createCityLocation(city));

        expectValidTimes(config, date);
        expect(toLocalDate(computePrayerTimes(config, date).dhuhr, config.location.timeZone)).toBe(
          date,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("returns valid, ordered times for any coordinates and settings", () => {
    const overridesArbitrary = fc.record({
      location: fc.record({
        lat: fc.integer({ min: -90, max: 90 }),
        lng: fc.integer({ min: -180, max: 180 }),
        timeZone: fc.constantFrom("Pacific/Kiritimati", "Europe/Oslo", "America/Anchorage"),
        countryCode: fc.constant("AQ"),
      }),
      method: fc.constantFrom(...PRAYER_METHOD_IDS),
      asrSchool: fc.constantFrom(...ASR_SCHOOLS),
      highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULE_IDS),
      offsetsMin: fc.record(mapTimeNames(() => fc.integer({ min: -60, max: 60 }))),
    });

    fc.assert(
      fc.property(overridesArbitrary, dateArbitrary, (overrides, date) => {
        expectValidTimes(buildPrayerConfig("oslo", overrides), date);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
