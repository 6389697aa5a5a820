import { FEATURES } from "../../../../../src/app/features";
import { isOnboardedAtom } from "../../../../../src/atoms/settings";
import { snackbarMessageAtom } from "../../../../../src/atoms/snackbar";
import { HOUR_MS } from "../../../../../src/core/time/units";
import { eraseLocalData } from "../../../../../src/features/settings/services/eraseLocalData";
import { buildAlarm } from "../../../../../test/builders/buildAlarm";
import { createFakePhone } from "../../../../../test/createFakePhone";
import { startRuntime } from "../../../../../test/startRuntime";

function startWithAlarm() {
  return startRuntime(
    createFakePhone({ now: "2027-01-12T06:00Z", alarms: [buildAlarm({ time: "07:00" })] }),
    FEATURES,
  );
}

it("fails before it opens onboarding when an alarm cannot be cancelled", async () => {
  const { phone, services } = await startWithAlarm();
  jest.spyOn(phone.notifier, "cancel").mockRejectedValue(new Error("refused"));

  await expect(eraseLocalData(services)).rejects.toThrow("syncSchedule failed");

  expect(services.store.get(isOnboardedAtom)).toBe(true);
});

it("is refused when an alarm rang after the confirmation opened", async () => {
  const { phone, runAction, services } = await startWithAlarm();
  phone.clock.suspend(HOUR_MS);
  await runAction(phone.alarmSystem.tick);

  await expect(eraseLocalData(services)).rejects.toThrow("while a ring or a proof is pending");
});

it("withdraws an offer to undo a deletion", async () => {
  const { services } = await startWithAlarm();
  const action = { label: "Undo", onPress: jest.fn() };
  services.store.set(snackbarMessageAtom, { text: "Deleted", action });

  await eraseLocalData(services);

  expect(services.store.get(snackbarMessageAtom)).toBeNull();
});
