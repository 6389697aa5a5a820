import { screen } from "@testing-library/react-native";

import { HOUR_MS } from "../../../../src/core/time/units";
import { MAX_TIMER_COUNT } from "../../../../src/models/Timer";
import { buildTimer } from "../../../../test/builders/buildToolRecords";
import { renderTool } from "../../../../test/tools/renderTool";

describe("the timer pad", () => {
  async function openTimerPad() {
    const app = await renderTool("Timers");
    await app.press("Add timer");
    return app;
  }

  it("starts a labelled timer", async () => {
    const app = await openTimerPad();

    await app.typeText("Label", "  Eggs ");
    for (const key of ["9", "0", "Start"]) await app.press(key);

    expect(screen.getByRole("timer")).toHaveTextContent("1:30");
    expect(screen.getByRole("button", { name: "Pause: Eggs" })).toBeVisible();
  });

  it("refuses a zero duration and keeps the label", async () => {
    const app = await openTimerPad();

    await app.typeText("Label", "Eggs");
    for (const key of ["0", "Start"]) await app.press(key);

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a time longer than zero.");
    expect(screen.getByLabelText("Label")).toHaveDisplayValue("Eggs");
  });

  it("refuses a label that is too long", async () => {
    const app = await openTimerPad();

    await app.typeText("Label", "x".repeat(61));
    await app.press("Start: 5 min");

    expect(screen.getByRole("alert")).toHaveTextContent(/limit is 60/);
  });

  it("asks before it discards an entry", async () => {
    const app = await openTimerPad();

    await app.press("5");
    await app.press("Back");

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });
});

describe("the timer list", () => {
  async function runTeaTimer(elapsedMs: number) {
    const app = await renderTool("Timers", {
      documents: { timers: [buildTimer({ label: "Tea", durationMs: 180_000 })] },
    });
    await app.press("Start: Tea");
    await app.advanceTime(elapsedMs);
    return app;
  }

  it.each([
    ["Pause", "2:50"],
    ["+1 min", "3:45"],
    ["Reset", "3:00"],
  ])("applies %s at 2:50 and shows %s five seconds later", async (action, expectedText) => {
    const app = await runTeaTimer(10_000);

    await app.press(`${action}: Tea`);
    await app.advanceTime(5_000);

    expect(screen.getByRole("timer")).toHaveTextContent(expectedText);
  });

  it("does not re-render a timer's controls while it counts", async () => {
    const app = await runTeaTimer(1_000);
    const { props } = screen.getByRole("button", { name: "Pause: Tea" });

    await app.advanceTime(2_000);

    expect(screen.getByRole("timer")).toHaveTextContent("2:57");
    expect(screen.getByRole("button", { name: "Pause: Tea" }).props).toBe(props);
  });

  it("restores a deleted timer with its deadline", async () => {
    const app = await runTeaTimer(10_000);
    const dueMs = app.phone.alarmSystem.findNextDueMs();

    await app.press("Delete: Tea");
    await app.press("Undo");

    expect(app.phone.alarmSystem.findNextDueMs()).toBe(dueMs);
  });

  it("shows the end date of a timer that runs for more than a day", async () => {
    const app = await renderTool("Timers", {
      now: "2027-01-11T12:00Z",
      documents: { timers: [buildTimer({ durationMs: 50 * HOUR_MS })] },
    });

    await app.press("Start: Tea");

    expect(screen.getByText(/^Ends at 14:00 \(.*13.*\)/)).toBeVisible();
  });

  it("reuses an idle timer when its preset is started again", async () => {
    const app = await renderTool("Timers");

    for (const name of ["Start: 5 min", "Reset: 5 min timer", "Start: 5 min"])
      await app.press(name);

    expect(screen.getAllByRole("timer")).toHaveLength(1);
  });

  it("runs two timers of the same preset at once", async () => {
    const app = await renderTool("Timers");

    await app.press("Start: 5 min");
    await app.press("Start: 5 min");

    expect(await app.phone.notifier.listScheduledIds()).toHaveLength(2);
  });

  it.each(["Add timer", "Start: 5 min"])(
    "states the limit when %j is pressed on a full list",
    async (name) => {
      const timers = Array.from({ length: MAX_TIMER_COUNT }, (_, index) =>
        buildTimer({ id: String(index) }),
      );
      const app = await renderTool("Timers", { documents: { timers } });

      await app.press(name);

      expect(screen.getByText("This list is full. The limit is 20.")).toBeVisible();
    },
  );

  it("reports a timer that could not be scheduled", async () => {
    const app = await renderTool("Timers");
    jest.spyOn(app.phone.notifier, "schedule").mockRejectedValue(new Error("refused"));

    await app.press("Start: 5 min");

    expect(screen.getByText(/couldn’t be scheduled/)).toBeVisible();
  });

  it("reports a timer that could not be saved", async () => {
    const app = await renderTool("Timers");
    jest.spyOn(app.phone.storage, "setItem").mockRejectedValue(new Error("disk full"));

    await app.press("Start: 5 min");

    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
    expect(await app.phone.notifier.listScheduledIds()).toEqual([]);
  });
});
