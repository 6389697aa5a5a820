import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildAlarm } from "../../../test/builders/buildAlarm";
import { renderApp } from "../../../test/renderApp";

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
});

async function openNewAlarm() {
  const app = await renderApp();
  await app.press("Add alarm");
  return app;
}

it("announces the next onboarding step", async () => {
  const app = await renderApp({ isFreshInstall: true });

  await app.press("Continue");

  expect(announceForAccessibility).toHaveBeenLastCalledWith("Pick your look");
});

it("announces the time after a step", async () => {
  const app = await openNewAlarm();

  await app.press("Hour: increase");

  expect(announceForAccessibility).toHaveBeenLastCalledWith("08:00");
});

it("announces a field's error", async () => {
  const app = await openNewAlarm();

  await app.typeText("Minute", "75");

  expect(announceForAccessibility).toHaveBeenLastCalledWith("Minute: enter a number from 0 to 59.");
});

it.each([
  ["increment", 25],
  ["decrement", 15],
])("moves a slider by one step on %s", async (actionName, expected) => {
  const app = await openNewAlarm();
  await app.press("Quiet wake-up", "switch");
  const slider = screen.getByRole("adjustable", { name: "Tone 1, Volume" });

  await app.runAction(() =>
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } }),
  );

  expect(slider).toHaveAccessibilityValue({ now: expected });
});

it("closes a sheet on the escape gesture", async () => {
  const app = await openNewAlarm();
  await app.press("Difficulty");

  await app.runAction(() =>
    fireEvent(screen.getByRole("heading", { name: "Difficulty" }), "accessibilityEscape"),
  );

  expect(screen.queryByRole("radio", { name: "Relentless" })).toBeNull();
});

it("still offers undo after 15 s", async () => {
  const app = await renderApp({ alarms: [buildAlarm()] });
  await app.press(/^Skip once/);

  await app.advanceTime(15_000);

  expect(screen.getByRole("button", { name: "Undo" })).toBeVisible();
});
