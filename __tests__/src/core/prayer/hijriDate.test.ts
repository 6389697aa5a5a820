import { getHijriDate, isRamadan } from "../../../../src/core/prayer/hijriDate";
import { buildPrayerConfig } from "../../../../test/prayer/buildPrayerConfig";

describe("getHijriDate", () => {
  it.each([
    ["2027-02-08", 0],
    ["2027-02-09", -1],
    ["2027-02-06", 2],
  ])("starts Ramadan 1448 on %s with an adjustment of %i days", (date, hijriAdjustmentDays) => {
    const config = buildPrayerConfig("makkah", { hijriAdjustmentDays });

    expect(getHijriDate(config, date)).toEqual({ year: 1448, month: 9, day: 1 });
  });
});

describe("isRamadan", () => {
  it.each([
    ["2027-02-08", false],
    ["2027-02-09", true],
    ["2027-03-09", true],
    ["2027-03-10", false],
  ])("follows an adjustment of -1 day on %s", (date, expected) => {
    expect(isRamadan(buildPrayerConfig("makkah", { hijriAdjustmentDays: -1 }), date)).toBe(
      expected,
    );
  });
});
