import { findFajrCountdown } from "../../../../src/core/wake/findFajrCountdown";
import { buildPrayerConfig } from "../../../../test/prayer/buildPrayerConfig";

it.each([
  ["05:00", "fajr"],
  ["07:00", "sunrise"],
  ["09:00", undefined],
])("at %s in London in January, counts down to %s", (time, expectedName) => {
  const nowMs = Date.parse(`2027-01-12T${time}:00Z`);

  expect(findFajrCountdown(buildPrayerConfig("london"), nowMs)?.name).toBe(expectedName);
});
