import { findMostUrgentTimer } from "../../../../src/core/tools/timers";
import { buildTimer } from "../../../../test/builders/buildToolRecords";

const NOW = { epochMs: 0, bootId: "first", monotonicMs: 0 };
const IDLE = buildTimer();
const FINISHED = buildTimer({ durationMs: 500, accumulatedMs: 500, runningSince: NOW });
const PAUSED = buildTimer({ durationMs: 1_000, accumulatedMs: 500 });
const SHORT = buildTimer({ durationMs: 2_000, runningSince: NOW });
const LONG = buildTimer({ durationMs: 9_000, runningSince: NOW });

it.each([
  ["the running timer that rings first", [LONG, SHORT, PAUSED, FINISHED], SHORT],
  ["a paused timer if none is running", [PAUSED, IDLE], PAUSED],
  ["no idle or finished timer", [IDLE, FINISHED], undefined],
])("findMostUrgentTimer selects %s", (_, timers, expected) => {
  expect(findMostUrgentTimer(timers, NOW)).toBe(expected);
});
