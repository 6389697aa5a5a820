import { screen } from "@testing-library/react-native";

import { BUILT_IN_PROFILES, WORK_PROFILE } from "../../../../src/models/Profile";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { renderApp } from "../../../../test/renderApp";

const workAlarm = buildAlarm({ id: "work", profileId: "work" });
const weekendAlarm = buildAlarm({ id: "weekend", profileId: "weekend", enabled: false });

async function activateWeekend(alarms = [workAlarm]) {
  const app = await renderApp({ alarms });
  await app.press("Profiles");
  await app.press("Activate: Weekend");
  await app.press("Activate profile");
  return app;
}

it("switches the activated profile's alarms on and the others off", async () => {
  const app = await activateWeekend([workAlarm, weekendAlarm]);

  expect(await app.phone.notifier.listScheduledIds()).toEqual(["alarm:weekend"]);
});

it("leaves other alarms on by default when the profile has none", async () => {
  const app = await activateWeekend([workAlarm]);

  expect(await app.phone.notifier.listScheduledIds()).toEqual(["alarm:work"]);
});

it("gives a new alarm the active profile's defaults", async () => {
  const app = await activateWeekend([]);

  await app.press("Back");
  await app.press("Add alarm");
  await app.press("Save");

  expect(app.phone.storage.getDocument("alarms")).toMatchObject([
    { profileId: "weekend", time: "09:00", difficulty: "gentle" },
  ]);
});

it.each([
  ["  Night shift ", "Night shift"],
  ["  ", "Enter a name."],
])("responds to the profile name %j with %j", async (name, expectedText) => {
  const app = await renderApp();

  await app.press("Profiles");
  await app.press("Add profile");
  await app.typeText("Profile name", name);
  await app.press("Save");

  expect(screen.getByText(expectedText)).toBeVisible();
});

it("keeps the alarms of a deleted custom profile", async () => {
  const travelProfile = {
    ...WORK_PROFILE,
    id: "travel",
    kind: "custom",
    name: "Travel",
    active: false,
  };
  const app = await renderApp({
    alarms: [buildAlarm({ profileId: "travel" })],
    documents: { profiles: [...BUILT_IN_PROFILES, travelProfile] },
  });

  await app.press("Profiles");
  await app.press("Travel");
  await app.press("Delete");

  expect(screen.queryByText("Travel")).toBeNull();
  expect(await app.phone.notifier.listScheduledIds()).toEqual(["alarm:alarm-1"]);
});
