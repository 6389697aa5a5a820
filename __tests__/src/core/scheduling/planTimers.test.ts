import { planTimers } from "../../../../src/core/scheduling/planTimers";
import { HOUR_MS, MINUTE_MS } from "../../../../src/core/time/units";
import { buildPlanContext } from "../../../../test/builders/buildPlanContext";
import { buildTimer } from "../../../../test/builders/buildToolRecords";

const START = { epochMs: Date.parse("2027-01-11T12:00Z"), bootId: "first", monotonicMs: 500 };
const TIMER = buildTimer({ durationMs: MINUTE_MS, runningSince: START });

function planTimerAfter(elapsedMs: number, clockChangeMs = 0) {
  const context = buildPlanContext({
    getNowMs: () => START.epochMs + elapsedMs + clockChangeMs,
    getMonotonicMs: () => START.monotonicMs + elapsedMs,
    getBootId: () => START.bootId,
    getTimeZone: () => "UTC",
  });
  return planTimers([TIMER], context).flatMap(({ occurrences }) => occurrences);
}

it("gives a running timer a deadline on both clocks", () => {
  expect(planTimerAfter(0)).toMatchObject([
    {
      epochMs: START.epochMs + MINUTE_MS,
      monotonicDeadline: { bootId: "first", monotonicMs: 60_500 },
    },
  ]);
});

it("plans the same occurrence while the clocks drift slightly", () => {
  expect(planTimerAfter(20_000, 3)).toEqual(planTimerAfter(0));
});

it("moves only the wall-clock deadline after a clock change", () => {
  const [original] = planTimerAfter(0);

  expect(planTimerAfter(20_000, HOUR_MS)).toEqual([
    { ...original, epochMs: START.epochMs + HOUR_MS + MINUTE_MS },
  ]);
});

it("still plans a timer that ran out before the first sync", () => {
  expect(planTimerAfter(2 * MINUTE_MS)).toEqual(planTimerAfter(0));
});

it("drops a timer that ran out an hour ago", () => {
  expect(planTimerAfter(MINUTE_MS + HOUR_MS)).toEqual([]);
});
