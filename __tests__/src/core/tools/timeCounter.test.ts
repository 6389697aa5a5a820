import {
  measureElapsedMs,
  pauseCounter,
  rebaseCounter,
} from "../../../../src/core/tools/timeCounter";

const START = { epochMs: 1_000_000, bootId: "first", monotonicMs: 5_000 };
const COUNTER = { accumulatedMs: 200, runningSince: START };

describe("measureElapsedMs", () => {
  it("ignores the wall clock within one boot", () => {
    expect(measureElapsedMs(COUNTER, { ...START, epochMs: 0, monotonicMs: 8_000 })).toBe(3_200);
  });

  it("uses the wall clock across a reboot", () => {
    const now = { epochMs: 1_060_000, bootId: "second", monotonicMs: 10_000 };

    expect(measureElapsedMs(COUNTER, now)).toBe(60_200);
  });

  it("counts the uptime if a reboot has reset the wall clock", () => {
    const now = { epochMs: 10_000, bootId: "second", monotonicMs: 10_000 };

    expect(measureElapsedMs(COUNTER, now)).toBe(10_200);
  });

  it("does not advance while paused", () => {
    const paused = pauseCounter(COUNTER, { ...START, monotonicMs: 6_000 });

    expect(measureElapsedMs(paused, { ...START, monotonicMs: 90_000 })).toBe(1_200);
  });
});

describe("rebaseCounter", () => {
  it("returns the same counter while the clocks differ by less than a second", () => {
    expect(rebaseCounter(COUNTER, { ...START, epochMs: 1_003_999, monotonicMs: 8_000 })).toBe(
      COUNTER,
    );
  });

  it.each([
    ["the clock is set forward", { ...START, epochMs: 9_000_000, monotonicMs: 8_000 }],
    ["the clock is set back", { ...START, epochMs: 0, monotonicMs: 8_000 }],
    ["a reboot", { epochMs: 1_003_000, bootId: "second", monotonicMs: 100 }],
  ])("moves to the current reading after %s", (_, now) => {
    expect(rebaseCounter(COUNTER, now)).toEqual({ accumulatedMs: 3_200, runningSince: now });
  });
});
