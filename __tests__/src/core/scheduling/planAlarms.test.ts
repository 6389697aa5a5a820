import { planAlarms } from "../../../../src/core/scheduling/planAlarms";
import type { Alarm } from "../../../../src/models/Alarm";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { buildPlanContext } from "../../../../test/builders/buildPlanContext";
import { createFakeClock } from "../../../../test/fakes/createFakeClock";

function planAlarm(overrides: Partial<Alarm>) {
  const context = buildPlanContext(createFakeClock("2027-01-11T22:00Z", "Europe/London"));
  return planAlarms([buildAlarm(overrides)], null, context)[0];
}

it("plans a daily alarm 60 days ahead", () => {
  expect(planAlarm({})?.occurrences).toHaveLength(60);
});

it("plans a one-time alarm on its stored date only", () => {
  expect(planAlarm({ days: [], date: "2027-01-12" })?.occurrences).toEqual([
    { id: "alarm:alarm-1@2027-01-12T07:00", localDateTime: "2027-01-12T07:00" },
  ]);
});

it.each([
  ["a disabled alarm", { enabled: false }],
  ["a one-time alarm whose date has passed", { days: [], date: "2027-01-11" }],
])("omits %s", (_, overrides) => {
  expect(planAlarm(overrides)).toBeUndefined();
});

it("gives a plain repeating alarm its weekly rule", () => {
  expect(planAlarm({ time: "06:45", days: [1, 3] })?.weekly).toEqual({
    hour: 6,
    minute: 45,
    days: [1, 3],
  });
});

it("omits the weekly rule while a skip is pending", () => {
  expect(planAlarm({ skippedDate: "2027-01-12" })).toMatchObject({ weekly: undefined });
});

it("ramps from 30% to 100% in 30 s", () => {
  expect(planAlarm({ ramp: true })?.stages).toMatchObject([
    { startVolume: 0.3, endVolume: 1, rampMs: 30_000 },
  ]);
});

it("escalates a quiet alarm through three tones to the maximum at 300 s", () => {
  expect(planAlarm({ quiet: true })?.stages).toMatchObject([
    { startMs: 0, loudness: "quiet" },
    { startMs: 100_000, loudness: "quiet" },
    { startMs: 200_000, loudness: "quiet" },
    { startMs: 300_000, loudness: "maximum", soundName: "tone_classic" },
  ]);
});

it.each([
  [
    "omits an occurrence that rang before the phone moved west",
    "2027-01-11T20:00Z",
    "2027-01-13T07:00",
  ],
  [
    "plans an occurrence again that rang while the clock was ahead",
    "2027-01-12T07:00Z",
    "2027-01-12T07:00",
  ],
])("%s", (_, rungAt, localDateTime) => {
  const lastRing = { occurrenceId: "alarm:alarm-1@2027-01-12T07:00", dueAtMs: Date.parse(rungAt) };

  expect(planAlarm({ lastRing })?.occurrences[0]).toMatchObject({ localDateTime });
});
