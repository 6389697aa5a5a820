import { findFastDate } from "../../../../../src/features/prayer/services/findFastDate";
import { buildPrayerConfig } from "../../../../../test/prayer/buildPrayerConfig";

describe("findFastDate", () => {
  it.each([
    [null, "at noon before Ramadan", "2027-02-07T12:00:00Z"],
    ["2027-02-08", "on the eve of Ramadan", "2027-02-07T20:00:00Z"],
    ["2027-03-08", "during the last fast", "2027-03-08T12:00:00Z"],
    [null, "after the last iftar", "2027-03-08T20:00:00Z"],
  ])("returns %s %s", (expectedDate, _condition, now) => {
    expect(findFastDate(buildPrayerConfig("london"), Date.parse(now))).toBe(expectedDate);
  });
});
