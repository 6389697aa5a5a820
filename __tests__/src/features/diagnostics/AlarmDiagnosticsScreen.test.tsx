import { screen } from "@testing-library/react-native";

import { renderApp } from "../../../../test/renderApp";

function renderWithStatuses(statuses: object) {
  return renderApp({
    configurePhone: ({ permissions }) => Object.assign(permissions.statuses, statuses),
  });
}

it("shows only the most serious problem on Home", async () => {
  await renderWithStatuses({ notifications: "denied", exactAlarms: "denied" });

  expect(screen.getByText(/Alarms aren’t allowed/)).toBeVisible();
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

it("opens the system settings of a denied permission from Home", async () => {
  const app = await renderWithStatuses({ notifications: "denied" });

  await app.press("Open settings");

  expect(app.phone.openedSettingsTargets).toEqual(["notifications"]);
});

it("removes the banner when the user returns with the permission granted", async () => {
  const app = await renderWithStatuses({ notifications: "denied" });

  await app.setForeground(false);
  app.phone.permissions.statuses.notifications = "granted";
  await app.setForeground(true);

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

it("requests a permission that was never requested", async () => {
  const app = await renderWithStatuses({ microphone: "undetermined" });

  await app.press("Ready for tonight");
  await app.press("Microphone");

  expect(app.phone.permissions.statuses.microphone).toBe("granted");
});

it("makes one permission request after a double tap", async () => {
  const app = await renderWithStatuses({ notifications: "undetermined" });
  const request = jest
    .spyOn(app.phone.permissions, "request")
    .mockReturnValue(new Promise(() => {}));

  await app.press("Open settings");
  await app.press("Open settings");

  expect(request).toHaveBeenCalledTimes(1);
});

it.each([
  [{ manufacturer: "Xiaomi" }, /allow Autostart/],
  [{ isAlarmBlockedByDoNotDisturb: true }, /Do Not Disturb is silencing/],
  [{ mediaVolume: 0.1 }, /volume is too low/],
])("explains the restriction %j", async (restrictions, expectedText) => {
  const app = await renderApp();
  Object.assign(app.phone.permissions.restrictions, restrictions);

  await app.press("Ready for tonight");

  expect(screen.getByText(expectedText)).toBeVisible();
});

it("fires the test alarm through the system after 10 s", async () => {
  const app = await renderApp();

  await app.press("Ready for tonight");
  await app.press("Ring a test alarm");
  await app.setForeground(false);
  await app.advanceTime(10_000);

  expect(app.phone.alarmSystem.getAudibleTone()).toMatchObject({ soundName: "tone_classic" });
});
