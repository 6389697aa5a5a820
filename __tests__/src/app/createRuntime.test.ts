import { FEATURES } from "../../../src/app/features";
import { timeZoneAtom } from "../../../src/atoms/system";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/core/time/units";
import { scheduleTestAlarm } from "../../../src/features/diagnostics/services/testAlarm";
import { buildAlarm } from "../../../test/builders/buildAlarm";
import { createFakePhone } from "../../../test/createFakePhone";
import { startRuntime } from "../../../test/startRuntime";

const FIRST_RING_MS = Date.parse("2027-01-12T07:00Z");

function createPhoneWithAlarm() {
  return createFakePhone({ alarms: [buildAlarm()] });
}

describe("while the app stays open", () => {
  it("follows a change of time zone", async () => {
    const { phone, services } = await startRuntime(createFakePhone(), FEATURES);

    phone.clock.timeZone = "Europe/Oslo";
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(services.store.get(timeZoneAtom)).toBe("Europe/Oslo");
  });

  it("plans the occurrences that a wrong clock skipped", async () => {
    const phone = createPhoneWithAlarm();
    phone.clock.shiftWallClock(DAY_MS);
    await startRuntime(phone, FEATURES);

    phone.clock.shiftWallClock(-DAY_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.alarmSystem.findNextDueMs()).toBe(FIRST_RING_MS);
  });

  it("retries a failed schedule call", async () => {
    const phone = createPhoneWithAlarm();
    const schedule = jest.spyOn(phone.notifier, "schedule").mockRejectedValue(new Error("refused"));
    await startRuntime(phone, FEATURES);

    schedule.mockRestore();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.alarmSystem.findNextDueMs()).toBe(FIRST_RING_MS);
  });
});

it("does not reload for a new layout direction during a ring", async () => {
  const { phone, runtime } = await startRuntime(createPhoneWithAlarm(), FEATURES);
  runtime.stop();
  phone.deviceLocale.getLanguageTags = () => ["ar-EG"];
  phone.clock.suspend(FIRST_RING_MS - phone.clock.getNowMs());
  phone.alarmSystem.tick();

  await startRuntime(phone, FEATURES);

  expect(phone.display.layoutDirection).toBe("ltr");
});

it("does not repeat the test alarm after the clock is set back", async () => {
  const app = await startRuntime(createFakePhone(), FEATURES);
  await scheduleTestAlarm(app.services);
  await app.completeNextRing();

  await app.changeClock({ deltaMs: -5 * HOUR_MS });

  expect(app.phone.alarmSystem.findNextDueMs()).toBeNull();
});
