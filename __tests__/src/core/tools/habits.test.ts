import { createPlanningWindow } from "../../../../src/core/scheduling/planningWindow";
import { findNextReminder } from "../../../../src/core/tools/habits";
import { buildHabit } from "../../../../test/builders/buildToolRecords";

const MONDAY_NOON = createPlanningWindow(Date.parse("2027-01-11T12:00Z"), "Europe/London", 7);

it("finds the earliest reminder that is still to come", () => {
  const habits = ["21:00", "08:00", "18:00"].map((time) => buildHabit({ time }));

  expect(findNextReminder(habits, MONDAY_NOON)).toMatchObject({
    date: "2027-01-11",
    time: "18:00",
  });
});

it("finds a weekly reminder that has just passed in the next week", () => {
  expect(findNextReminder([buildHabit({ time: "11:59", days: [1] })], MONDAY_NOON)?.date).toBe(
    "2027-01-18",
  );
});

it("ignores a disabled habit", () => {
  expect(findNextReminder([buildHabit({ enabled: false })], MONDAY_NOON)).toBeUndefined();
});
