import { missedOccurrencesAtom } from "../../../../src/atoms/alarms";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../../src/core/time/units";
import { alarmsFeature, switchAlarms } from "../../../../src/features/alarms";
import type { Alarm } from "../../../../src/models/Alarm";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { createFakePhone } from "../../../../test/createFakePhone";
import { type StartedRuntime, startRuntime } from "../../../../test/startRuntime";

const ONE_TIME = { days: [], date: "2027-01-12" };

const getNextDueMs = ({ phone }: StartedRuntime) => phone.alarmSystem.findNextDueMs();

/** The alarm rings at 07:00 on 12 January in `timeZone`. */
async function ringAlarmInZone(timeZone: string, overrides: Partial<Alarm> = {}) {
  const phone = createFakePhone({
    now: "2027-01-11T12:00Z",
    timeZone,
    alarms: [buildAlarm(overrides)],
  });
  const app = await startRuntime(phone, [alarmsFeature]);
  await app.completeNextRing();
  return app;
}

describe("after a ring, when the phone moves one zone west", () => {
  async function moveWest() {
    const app = await ringAlarmInZone("Europe/Madrid");
    await app.changeClock({ timeZone: "Europe/Lisbon" });
    return app;
  }

  it("does not ring again that day", async () => {
    expect(getNextDueMs(await moveWest())).toBe(Date.parse("2027-01-13T07:00Z"));
  });

  it("withdraws the weekly rule, by which iOS would ring again", async () => {
    const { phone } = await moveWest();

    expect(phone.alarmSystem.state.alarmsById["alarm:alarm-1"].weekly).toBeUndefined();
  });
});

describe("after a ring, when the date line repeats its date", () => {
  async function crossDateLine(overrides?: Partial<Alarm>) {
    const app = await ringAlarmInZone("Pacific/Auckland", overrides);
    app.phone.clock.suspend(13 * HOUR_MS);
    await app.changeClock({ timeZone: "Pacific/Honolulu" });
    return app;
  }

  it("rings a daily alarm on the second morning", async () => {
    expect(getNextDueMs(await crossDateLine())).toBe(Date.parse("2027-01-12T07:00-10:00"));
  });

  it("leaves a one-time alarm off", async () => {
    expect(getNextDueMs(await crossDateLine(ONE_TIME))).toBeNull();
  });

  it("rings a one-time alarm that is switched on again", async () => {
    const app = await crossDateLine(ONE_TIME);

    await app.runAction(() => switchAlarms(app.services, () => true));

    expect(getNextDueMs(app)).toBe(Date.parse("2027-01-12T07:00-10:00"));
  });
});

describe("when a clock that was ahead is corrected", () => {
  it("keeps the real ring through a replan in its last minute", async () => {
    const app = await ringAlarmInZone("UTC");
    await app.changeClock({ deltaMs: -HOUR_MS });

    app.phone.clock.suspend(HOUR_MS - MINUTE_MS / 2);
    await app.runtime.syncSchedule();

    expect(getNextDueMs(app)).toBe(Date.parse("2027-01-12T07:00Z"));
  });

  it("no longer reports an upcoming occurrence as missed", async () => {
    const app = await startRuntime(createFakePhone({ alarms: [buildAlarm()] }), [alarmsFeature]);
    await app.changeClock({ deltaMs: DAY_MS });

    await app.changeClock({ deltaMs: -DAY_MS });

    expect(app.services.store.get(missedOccurrencesAtom)).toEqual([]);
  });
});
