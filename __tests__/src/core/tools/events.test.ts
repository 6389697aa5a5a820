import { createPlanningWindow } from "../../../../src/core/scheduling/planningWindow";
import {
  createDefaultEvent,
  isEventUpcoming,
  partitionEvents,
} from "../../../../src/core/tools/events";
import { buildEvent } from "../../../../test/builders/buildToolRecords";

function createWindow(now: string) {
  return createPlanningWindow(Date.parse(now), "Europe/London", 7);
}

it.each([
  ["2027-01-11T14:00Z", { date: "2027-01-11", time: "15:00" }],
  ["2027-01-11T14:59Z", { date: "2027-01-11", time: "15:00" }],
  ["2027-12-31T23:10Z", { date: "2028-01-01", time: "00:00" }],
])("proposes the next full hour at %s", (now, expected) => {
  expect(createDefaultEvent("new", createWindow(now))).toMatchObject(expected);
});

it("orders upcoming and past events by their distance from now", () => {
  const [first, second, third, fourth] = ["08:00", "12:00", "12:01", "20:00"].map((time) =>
    buildEvent({ date: "2027-01-11", time }),
  );

  expect(
    partitionEvents([fourth, first, third, second], createWindow("2027-01-11T12:00Z")),
  ).toEqual({ upcoming: [third, fourth], past: [second, first] });
});

it("keeps an event upcoming if it rang under a clock that was wrongly ahead", () => {
  const lastRing = {
    occurrenceId: "event:event-1@2027-01-12T09:30",
    dueAtMs: Date.parse("2027-01-12T09:30Z"),
  };
  const event = buildEvent({ date: "2027-01-12", time: "09:30", lastRing });

  expect(isEventUpcoming(event, createWindow("2027-01-11T12:00Z"))).toBe(true);
});
