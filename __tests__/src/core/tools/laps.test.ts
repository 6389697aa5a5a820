import { appendLap, listLaps } from "../../../../src/core/tools/laps";
import { INITIAL_STOPWATCH, MAX_LAP_COUNT } from "../../../../src/models/Stopwatch";

const NOW = { epochMs: 0, bootId: "first", monotonicMs: 0 };

it("lists the laps' durations from the last lap to the first", () => {
  expect(listLaps([500, 800])).toMatchObject([
    { number: 2, durationMs: 300 },
    { number: 1, durationMs: 500 },
  ]);
});

it.each([
  ["a single lap", [500], [null]],
  ["equal laps", [500, 1_000], [null, null]],
  ["different laps", [500, 800, 1_200], [null, "fastest", "slowest"]],
])("ranks %s", (_, splitsMs, expectedRanks) => {
  expect(listLaps(splitsMs).map(({ rank }) => rank)).toEqual(expectedRanks);
});

it("rounds a split down to a hundredth of a second", () => {
  expect(appendLap({ ...INITIAL_STOPWATCH, accumulatedMs: 1_239.5 }, NOW).splitsMs).toEqual([
    1_230,
  ]);
});

it("appends no lap beyond the limit", () => {
  const stopwatch = { ...INITIAL_STOPWATCH, splitsMs: Array(MAX_LAP_COUNT).fill(0) };

  expect(appendLap(stopwatch, NOW)).toBe(stopwatch);
});
