import { prayerConfigAtom } from "../../../../src/atoms/prayer";
import { computePrayerTimes } from "../../../../src/core/prayer/computePrayerTimes";
import { listDates } from "../../../../src/core/time/localDate";
import { DAY_MS, MINUTE_MS } from "../../../../src/core/time/units";
import { alarmsFeature } from "../../../../src/features/alarms";
import { prayerFeature } from "../../../../src/features/prayer";
import type { Alarm } from "../../../../src/models/Alarm";
import type { PrayerConfig } from "../../../../src/models/PrayerConfig";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { createFakePhone, type PhoneOptions } from "../../../../test/createFakePhone";
import { buildPrayerConfig } from "../../../../test/prayer/buildPrayerConfig";
import { type StartedRuntime, startRuntime } from "../../../../test/startRuntime";

const MONDAY = 1;
const LONDON = buildPrayerConfig("london");
const KARACHI = buildPrayerConfig("karachi");

function startWithConfig(prayerConfig: PrayerConfig, options: PhoneOptions = {}) {
  const phone = createFakePhone({ ...options, documents: { prayerConfig } });
  return startRuntime(phone, [alarmsFeature, prayerFeature]);
}

function saveConfig({ runAction, services }: StartedRuntime, config: PrayerConfig) {
  return runAction(() => prayerConfigAtom.update(services, () => config));
}

const getNextDueMs = ({ phone }: StartedRuntime) => phone.alarmSystem.findNextDueMs();

describe("a Fajr alarm", () => {
  const getFajrMs = (config: PrayerConfig, date: string) => computePrayerTimes(config, date).fajr;

  function startWithAlarm(config: PrayerConfig, overrides: Partial<Alarm> = {}, now?: string) {
    return startWithConfig(config, { now, alarms: [buildAlarm({ isFajr: true, ...overrides })] });
  }

  it("is due at Fajr when it does not apply the suhoor offset", async () => {
    const app = await startWithAlarm(
      { ...LONDON, suhoorOffsetMin: -30 },
      { appliesSuhoorOffset: false },
    );

    expect(getNextDueMs(app)).toBe(getFajrMs(LONDON, "2027-01-12"));
  });

  it("follows Fajr while the app stays closed", async () => {
    const app = await startWithAlarm(LONDON);

    app.runtime.stop();
    app.phone.clock.suspend(59 * DAY_MS);
    app.phone.alarmSystem.tick();

    expect(getNextDueMs(app)).toBe(getFajrMs(LONDON, "2027-03-12"));
  });

  it("rings on Sunday night when the suhoor offset moves Monday's Fajr before midnight", async () => {
    const config = buildPrayerConfig("stockholm", {
      highLatitudeRule: "middleOfNight",
      suhoorOffsetMin: -60,
    });

    const app = await startWithAlarm(config, { days: [MONDAY] }, "2027-06-18T12:00+02:00");

    expect(getNextDueMs(app)).toBe(getFajrMs(config, "2027-06-21") - 60 * MINUTE_MS);
    expect(getNextDueMs(app)).toBeLessThan(Date.parse("2027-06-21T00:00+02:00"));
  });

  it("is scheduled in polar day", async () => {
    const config = buildPrayerConfig("tromso");

    const app = await startWithAlarm(config, {}, "2027-06-20T20:00+02:00");

    expect(getNextDueMs(app)).toBe(getFajrMs(config, "2027-06-21"));
  });

  it("does not ring again when a new method moves today's Fajr into the future", async () => {
    const config = buildPrayerConfig("cairo", { method: "northAmerica" });
    const app = await startWithAlarm(buildPrayerConfig("cairo"));
    await app.completeNextRing();

    await saveConfig(app, config);

    expect(getFajrMs(config, "2027-01-12")).toBeGreaterThan(app.phone.clock.getNowMs());
    expect(getNextDueMs(app)).toBe(getFajrMs(config, "2027-01-13"));
  });

  it("rings at the local Fajr after a traveller was woken at the previous city's", async () => {
    const app = await startWithAlarm(KARACHI);
    await app.completeNextRing();

    await saveConfig(app, LONDON);

    expect(getNextDueMs(app)).toBe(getFajrMs(LONDON, "2027-01-12"));
  });

  it("moves to the next day if it is one-time and a new city's Fajr has passed", async () => {
    const app = await startWithAlarm(LONDON, { days: [], date: "2027-01-12" }, "2027-01-12T03:00Z");

    await saveConfig(app, KARACHI);

    expect(getNextDueMs(app)).toBe(getFajrMs(KARACHI, "2027-01-13"));
  });
});

describe("a prayer reminder", () => {
  const reminders = { ...LONDON.reminders, asr: true };
  const getAsrMs = (config: PrayerConfig, date: string) => computePrayerTimes(config, date).asr;

  it("is planned 60 days ahead", async () => {
    const { phone } = await startWithConfig({ ...LONDON, reminders });

    expect(phone.alarmSystem.state.alarmsById["prayer:asr"].occurrences).toMatchObject(
      listDates("2027-01-12", 60).map((date) => ({ epochMs: getAsrMs(LONDON, date) })),
    );
  });

  it("does not appear again when its time moves later on the same day", async () => {
    const hanafiConfig = buildPrayerConfig("london", { reminders, asrSchool: "hanafi" });
    const app = await startWithConfig({ ...LONDON, reminders });
    await app.completeNextRing();

    await saveConfig(app, hanafiConfig);

    expect(getNextDueMs(app)).toBe(getAsrMs(hanafiConfig, "2027-01-13"));
  });

  it("appears again on the same day in a city further west", async () => {
    const app = await startWithConfig({ ...KARACHI, reminders });
    await app.completeNextRing();

    await saveConfig(app, { ...LONDON, reminders });

    expect(getNextDueMs(app)).toBe(getAsrMs(LONDON, "2027-01-12"));
  });
});
