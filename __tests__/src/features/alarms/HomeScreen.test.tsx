import { screen } from "@testing-library/react-native";

import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { renderApp } from "../../../../test/renderApp";

const HOUR_MS = 3_600_000;

it("shows the time until the next ring", async () => {
  await renderApp({ now: "2027-01-11T23:40Z", alarms: [buildAlarm({ time: "07:00" })] });

  expect(screen.getByText("in 7 h 20 min")).toBeVisible();
});

it("counts elapsed time across a DST gap", async () => {
  await renderApp({
    now: "2027-03-28T01:00+01:00",
    timeZone: "Europe/Oslo",
    alarms: [buildAlarm({ time: "08:00" })],
  });

  expect(screen.getByText("in 6 h")).toBeVisible();
});

it("rings at the local time after travel with the app closed", async () => {
  const app = await renderApp({
    timeZone: "Europe/London",
    alarms: [buildAlarm({ time: "07:00" })],
  });

  app.kill();
  app.phone.clock.timeZone = "Europe/Oslo";

  expect(app.phone.alarmSystem.findNextDueMs()).toBe(Date.parse("2027-01-12T07:00+01:00"));
});

it("cancels an alarm that is switched off", async () => {
  const app = await renderApp({ alarms: [buildAlarm()] });

  await app.press("Alarm, 07:00", "switch");

  expect(await app.phone.notifier.listScheduledIds()).toEqual([]);
});

it("shows a one-time alarm as off after its date", async () => {
  await renderApp({ alarms: [buildAlarm({ days: [], date: "2027-01-11" })] });

  expect(screen.getByRole("switch")).not.toBeChecked();
});

it("switches a past one-time alarm on for its next time", async () => {
  const app = await renderApp({ alarms: [buildAlarm({ days: [], date: "2027-01-03" })] });

  await app.press("Alarm, 07:00", "switch");

  expect(app.phone.alarmSystem.findNextDueMs()).toBe(Date.parse("2027-01-12T07:00Z"));
});

it("follows the system's change to a 12-hour clock without changing the stored time", async () => {
  const app = await renderApp({ alarms: [buildAlarm({ time: "00:30" })] });

  app.phone.deviceLocale.uses24HourClock = () => false;
  await app.setForeground(true);
  await app.press("12:30 AM");

  expect(screen.getByLabelText("Hour")).toHaveDisplayValue("12");
  expect(screen.getByRole("radio", { name: "AM" })).toBeChecked();
  expect(app.phone.storage.getDocument("alarms")[0].time).toBe("00:30");
});

describe("skip once", () => {
  it("moves Home and the system schedule to the day after", async () => {
    const app = await renderApp({ now: "2027-01-11T22:00Z", alarms: [buildAlarm()] });

    await app.press("Skip once: Tuesday");

    expect(screen.getByText("Wednesday · 07:00")).toBeVisible();
    expect(app.phone.alarmSystem.findNextDueMs()).toBe(Date.parse("2027-01-13T07:00Z"));
  });

  it.each(["Undo", "Don’t skip"])(
    "names Monday on Friday and is reverted by %s",
    async (action) => {
      const app = await renderApp({
        now: "2027-01-15T20:00Z",
        alarms: [buildAlarm({ days: [1, 2, 3, 4, 5] })],
      });

      await app.press("Skip once: Monday");
      await app.press(action);

      expect(app.phone.alarmSystem.findNextDueMs()).toBe(Date.parse("2027-01-18T07:00Z"));
    },
  );
});

describe("failures", () => {
  it("restores a switch and says so when the write fails", async () => {
    const app = await renderApp({ alarms: [buildAlarm()] });
    jest.spyOn(app.phone.storage, "setItem").mockRejectedValue(new Error("disk full"));

    await app.press("Alarm, 07:00", "switch");

    expect(screen.getByRole("switch")).toBeChecked();
    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  });

  it("reports a failed schedule call", async () => {
    await renderApp({
      alarms: [buildAlarm()],
      configurePhone: ({ notifier }) =>
        jest.spyOn(notifier, "schedule").mockRejectedValue(new Error("refused")),
    });

    expect(screen.getByText(/couldn’t be scheduled/)).toBeVisible();
  });

  it("lists the valid alarms and reports a corrupt one", async () => {
    await renderApp({
      alarms: [buildAlarm({ label: "Gym" }), buildAlarm({ id: "b", time: "99:99" })],
    });

    expect(screen.getByText("Gym")).toBeVisible();
    expect(screen.getByText(/was damaged/)).toBeVisible();
  });

  it("loads the alarms on retry after storage failed to read", async () => {
    const app = await renderApp({ alarms: [buildAlarm({ label: "Gym" })] });
    const getItem = jest.spyOn(app.phone.storage, "getItem").mockRejectedValue(new Error("locked"));
    await app.restart();

    getItem.mockRestore();
    await app.press("Try again");

    expect(screen.getByText("Gym")).toBeVisible();
  });

  it("reports an alarm that was missed while the phone was off", async () => {
    const app = await renderApp({ alarms: [buildAlarm({ label: "Gym" })] });

    await app.restart(() => app.phone.clock.reboot(12 * HOUR_MS));

    expect(screen.getByText(/^Missed.*Gym \(Jan 12, 07:00\)/)).toBeVisible();
  });

  it("refuses the 101st alarm and states the limit", async () => {
    const alarms = Array.from({ length: 100 }, (_, index) => buildAlarm({ id: `${index}` }));
    const app = await renderApp({ alarms });

    await app.press("Add alarm");

    expect(screen.getByText("This list is full. The limit is 100.")).toBeVisible();
  });
});
