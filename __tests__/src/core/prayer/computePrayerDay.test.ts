import { computePrayerDay } from "../../../../src/core/prayer/computePrayerDay";
import { PRAYER_TIME_NAMES } from "../../../../src/models/PrayerConfig";
import { buildPrayerConfig } from "../../../../test/prayer/buildPrayerConfig";

describe("computePrayerDay", () => {
  it.each([
    ["cairo", "2027-06-21", []],
    ["london", "2027-06-21", []],
    ["oslo", "2027-12-21", []],
    ["stockholm", "2027-06-21", ["fajr", "isha"]],
    ["tromso", "2027-02-15", []],
    ["tromso", "2027-06-21", ["fajr", "sunrise", "maghrib", "isha"]],
    ["tromso", "2027-12-21", ["sunrise", "asr", "maghrib"]],
  ] as const)("marks the estimates in %s on %s: %j", (cityName, date, expected) => {
    const { isEstimate } = computePrayerDay(buildPrayerConfig(cityName), date);

    expect(PRAYER_TIME_NAMES.filter((name) => isEstimate[name])).toEqual(expected);
  });

  it("reuses the result for the same config and date", () => {
    const config = buildPrayerConfig("cairo");

    expect(computePrayerDay(config, "2027-06-21")).toBe(computePrayerDay(config, "2027-06-21"));
  });
});
