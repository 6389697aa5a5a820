import { createApp } from "../../src/app/createApp";
import { computePrayerTimes } from "../../src/core/prayer/computePrayerTimes";
import { listDates } from "../../src/core/time/localDate";
import { MINUTE_MS } from "../../src/core/time/units";
import type { PrayerConfig } from "../../src/models/PrayerConfig";
import { buildAlarm } from "../../test/builders/buildAlarm";
import type { FakePhone } from "../../test/createFakePhone";
import { buildPrayerConfig } from "../../test/prayer/buildPrayerConfig";
import { chooseCity, getStoredPrayerConfig } from "../../test/prayer/prayerActions";
import { renderApp, type RenderedApp } from "../../test/renderApp";

const LONDON = buildPrayerConfig("london", {
  suhoorOffsetMin: -45,
  reminders: { fajr: false, dhuhr: false, asr: false, maghrib: true, isha: false },
});

const ALARMS = [
  buildAlarm({ id: "work", profileId: "work" }),
  buildAlarm({ id: "suhoor", profileId: "ramadan", isFajr: true, enabled: false }),
  buildAlarm({
    id: "fajr",
    profileId: "ramadan",
    isFajr: true,
    enabled: false,
    appliesSuhoorOffset: false,
  }),
];

/** Stops each ring, and runs Android's headless task after it. Then opens the app at `endTime`. */
async function advanceWithAppClosed(app: RenderedApp, endTime: string) {
  const { alarmSystem, clock, ringer } = app.phone;
  app.kill();
  const { runtime } = createApp(app.phone);
  while (clock.getNowMs() < Date.parse(endTime)) {
    clock.suspend(Math.min(alarmSystem.findNextDueMs()!, Date.parse(endTime)) - clock.getNowMs());
    alarmSystem.tick();
    for (const { id } of alarmSystem.state.rings) await ringer.stopRinging(id);
    await runtime.syncSchedule();
  }
  await app.restart(runtime.stop);
}

function listFirings({ alarmSystem }: FakePhone) {
  return alarmSystem.state.firings.map(({ occurrenceId, dueAtMs }) => [
    occurrenceId.split("@")[0],
    dueAtMs,
  ]);
}

function listExpectedFirings(config: PrayerConfig, firstDate: string, dayCount: number) {
  return listDates(firstDate, dayCount).flatMap((date) => {
    const { fajr, maghrib } = computePrayerTimes(config, date);
    return [
      ["alarm:suhoor", fajr - 45 * MINUTE_MS],
      ["alarm:fajr", fajr],
      ["prayer:maghrib", maghrib],
    ];
  });
}

it("fires suhoor, Fajr and iftar once a day through a Ramadan fortnight with travel", async () => {
  const app = await renderApp({
    now: "2027-02-07T21:00Z",
    alarms: ALARMS,
    documents: { prayerConfig: LONDON },
  });
  await app.press("Profiles");
  await app.press("Activate: Ramadan");
  await app.press("Activate profile");
  await advanceWithAppClosed(app, "2027-02-14T21:00Z");

  app.phone.clock.timeZone = "Asia/Riyadh";
  await app.press("Prayer", "tab");
  await app.press(/^Location/);
  await chooseCity(app, "Jeddah");
  await advanceWithAppClosed(app, "2027-02-21T21:00Z");

  expect(listFirings(app.phone)).toEqual([
    ...listExpectedFirings(LONDON, "2027-02-08", 7),
    ...listExpectedFirings(getStoredPrayerConfig(app), "2027-02-15", 7),
  ]);
});
