import { getAverageTimeToWakeMs } from "../../../../src/core/progress/morningMetrics";
import { buildGivenUpMorning, buildMorning } from "../../../../test/builders/buildMorning";

it("averages the time to wake without the give-ups", () => {
  const mornings = [
    buildMorning({ startedAt: 0, awakeAt: 30_000 }),
    buildMorning({ startedAt: 0, awakeAt: 90_000 }),
    buildGivenUpMorning(),
  ];

  expect(getAverageTimeToWakeMs(mornings)).toBe(60_000);
});

it("has no average if every morning was given up", () => {
  expect(getAverageTimeToWakeMs([buildGivenUpMorning()])).toBeNull();
});
