import { screen } from "@testing-library/react-native";

import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { renderApp } from "../../../../test/renderApp";

async function openNewAlarm() {
  const app = await renderApp();
  await app.press("Add alarm");
  return { ...app, getStoredAlarms: () => app.phone.storage.getDocument("alarms") };
}

it("saves a new alarm with the defaults, for its next date", async () => {
  const app = await openNewAlarm();

  await app.press("Save");

  expect(app.getStoredAlarms()).toMatchObject([
    {
      time: "07:00",
      date: "2027-01-12",
      callerId: "coach",
      testType: "math",
      difficulty: "standard",
      proofDelayMin: 5,
    },
  ]);
});

it.each([
  ["Caller", "Winston", { callerId: "butler" }],
  ["Wake-up test", "Count backwards", { testType: "countback" }],
  ["Difficulty", "Relentless", { difficulty: "relentless" }],
])("saves the choice in the %s row", async (row, option, expected) => {
  const app = await openNewAlarm();

  await app.press(row);
  await app.press(option, "radio");
  await app.press("Save");

  expect(app.getStoredAlarms()).toMatchObject([expected]);
});

it.each([
  ["Hour", "25", "Hour: enter a number from 0 to 23."],
  ["Label", "x".repeat(61), "Too long. The character limit is 60."],
])("refuses an invalid %s and names the cause", async (field, text, message) => {
  const app = await openNewAlarm();

  await app.typeText(field, text);
  await app.press("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect(app.getStoredAlarms()).toEqual([]);
});

it("withdraws the error message when the corrected form is saved", async () => {
  const app = await openNewAlarm();
  await app.typeText("Hour", "25");
  await app.press("Save");

  await app.typeText("Hour", "5");
  await app.press("Save");

  expect(screen.queryByText(/enter a number/)).toBeNull();
});

it("keeps the form when the write fails", async () => {
  const app = await openNewAlarm();
  jest.spyOn(app.phone.storage, "setItem").mockRejectedValue(new Error("disk full"));

  await app.typeText("Label", "Gym");
  await app.press("Save");

  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Gym");
});

it("asks before it discards changes", async () => {
  const app = await openNewAlarm();

  await app.press("Monday", "checkbox");
  await app.press("Back");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

it("keeps a pending skip when only the label changes", async () => {
  const app = await renderApp({
    alarms: [buildAlarm({ label: "Gym", skippedDate: "2027-01-12" })],
  });

  await app.press("Gym");
  await app.typeText("Label", "Run");
  await app.press("Save");

  expect(app.phone.alarmSystem.findNextDueMs()).toBe(Date.parse("2027-01-13T07:00Z"));
});

it("schedules a deleted alarm again on undo", async () => {
  const app = await renderApp({ alarms: [buildAlarm({ label: "Gym" })] });

  await app.press("Gym");
  await app.press("Delete");
  await app.press("Undo");

  expect(await app.phone.notifier.listScheduledIds()).toEqual(["alarm:alarm-1"]);
});

it("previews a caller with a recorded line", async () => {
  const app = await openNewAlarm();

  await app.press("Caller");
  await app.press("Preview: Flint");

  expect(app.phone.audioPlayer.playedSounds).toMatchObject([{ soundName: "sergeant_preview_0" }]);
});

it("previews a quiet tone at its volume", async () => {
  const app = await openNewAlarm();

  await app.press("Quiet wake-up", "switch");
  await app.press("Preview: Tone 2");

  expect(app.phone.audioPlayer.playedSounds).toEqual([{ soundName: "tone_harp", volume: 0.35 }]);
});
