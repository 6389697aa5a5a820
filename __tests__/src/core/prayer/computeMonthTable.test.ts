import { computeMonthTable } from "../../../../src/core/prayer/computeMonthTable";
import { computePrayerTimes } from "../../../../src/core/prayer/computePrayerTimes";
import { buildPrayerConfig } from "../../../../test/prayer/buildPrayerConfig";

const config = buildPrayerConfig("london");

describe("computeMonthTable", () => {
  it.each([
    ["2027-02", 28],
    ["2028-02", 29],
    ["2027-12", 31],
  ])("has a row for each day of %s", (month, expectedCount) => {
    expect(computeMonthTable(config, month)).toHaveLength(expectedCount);
  });

  it("holds the date, the Hijri date and the times in a row", () => {
    expect(computeMonthTable(config, "2027-02")[7]).toMatchObject({
      date: "2027-02-08",
      hijriDate: { month: 9, day: 1 },
      times: computePrayerTimes(config, "2027-02-08"),
    });
  });

  it("follows the location's change to summer time", () => {
    const rows = computeMonthTable(config, "2027-03").slice(26, 28);

    expect(rows.map((row) => row.localTimes.dhuhr)).toEqual(["12:11", "13:11"]);
  });
});
