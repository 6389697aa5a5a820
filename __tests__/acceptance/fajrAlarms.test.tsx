import { fireEvent, screen } from "@testing-library/react-native";

import { computePrayerTimes } from "../../src/core/prayer/computePrayerTimes";
import { MINUTE_MS } from "../../src/core/time/units";
import { toEpochMs } from "../../src/core/time/zonedTime";
import { FAJR_WAKE_OPTIONS } from "../../src/models/Alarm";
import { buildAlarm } from "../../test/builders/buildAlarm";
import { buildPrayerConfig } from "../../test/prayer/buildPrayerConfig";
import {
  chooseCity,
  choosePrayerSetting,
  getStoredPrayerConfig,
  openPrayerTab,
} from "../../test/prayer/prayerActions";
import { renderApp, type RenderedApp } from "../../test/renderApp";

const FAJR_ALARM = buildAlarm({ callerId: FAJR_WAKE_OPTIONS.callerId, isFajr: true });

function getFajrMs(app: RenderedApp, date: string) {
  return computePrayerTimes(getStoredPrayerConfig(app), date).fajr;
}

const getNextDueMs = ({ phone }: RenderedApp) => phone.alarmSystem.findNextDueMs();

describe("a Fajr alarm", () => {
  it("is due 30 min before the month table's Fajr with a suhoor offset of -30", async () => {
    const app = await openPrayerTab(null, {
      now: "2027-01-12T01:00:00+05:00",
      timeZone: "Asia/Karachi",
    });
    await app.press("Choose your city");
    await chooseCity(app, "Karachi");
    await app.press("Prayer settings");
    await app.press("Suhoor offset");
    await app.runAction(() => fireEvent(screen.getByLabelText("Minute"), "valueChange", 30));
    await app.press("Save");
    await app.press("Back");
    await app.press("Add a Fajr alarm");
    await app.press("Save");

    await app.press("Monthly timetable");

    const rowLabel = screen.getByRole("listitem", { name: /^Today/ }).props["aria-label"];
    const tableFajrMs = toEpochMs(
      "2027-01-12",
      rowLabel.match(/Fajr (\d\d:\d\d)/)[1],
      "Asia/Karachi",
    );
    expect(getStoredPrayerConfig(app).suhoorOffsetMin).toBe(-30);
    expect(getNextDueMs(app)).toBe(tableFajrMs - 30 * MINUTE_MS);
  });

  it("is replanned when the location changes", async () => {
    const app = await openPrayerTab(buildPrayerConfig("london"), { alarms: [FAJR_ALARM] });
    const previousDueMs = getNextDueMs(app);

    await app.press(/^Location/);
    await chooseCity(app, "Edinburgh");

    expect(getNextDueMs(app)).not.toBe(previousDueMs);
    expect(getNextDueMs(app)).toBe(getFajrMs(app, "2027-01-12"));
  });

  it("is replanned when the method changes", async () => {
    const app = await openPrayerTab(buildPrayerConfig("london"), { alarms: [FAJR_ALARM] });
    const previousDueMs = getNextDueMs(app);

    await choosePrayerSetting(app, "Calculation method", "Muslim World League");

    expect(getNextDueMs(app)).not.toBe(previousDueMs);
    expect(getNextDueMs(app)).toBe(getFajrMs(app, "2027-01-12"));
  });
});

describe("the Fajr switch without a location", () => {
  async function openSetupFromDraft() {
    const app = await renderApp();
    await app.press("Add alarm");
    await app.typeText("Label", "Suhoor");
    await app.press("Wake for Fajr", "switch");
    return app;
  }

  async function enterCoordinates(app: RenderedApp) {
    await app.press("Enter coordinates");
    await app.typeText("Latitude", "55.95, -3.2");
    await app.press("Save");
  }

  async function pressCityTwice(app: RenderedApp) {
    await app.typeText("Search for a city", "Edinburgh");
    const result = screen.getByRole("button", { name: "Edinburgh" });
    await app.runAction(() => {
      fireEvent.press(result);
      fireEvent.press(result);
    });
  }

  it.each<[string, (app: RenderedApp) => Promise<void>]>([
    ["choosing a city", (app) => chooseCity(app, "Edinburgh")],
    ["a double tap on a city", pressCityTwice],
    ["entering coordinates", enterCoordinates],
  ])("returns to the draft after %s", async (_action, finishSetup) => {
    const app = await openSetupFromDraft();

    await finishSetup(app);
    await app.press("Save");

    expect(app.phone.storage.getDocument("alarms")).toMatchObject([
      { label: "Suhoor", isFajr: true },
    ]);
    expect(getNextDueMs(app)).toBe(getFajrMs(app, "2027-01-12"));
  });

  it("keeps the draft unsaved when set-up is cancelled", async () => {
    const app = await openSetupFromDraft();

    await app.press("Back");
    await app.press("Save");

    expect(screen.getByLabelText("Label")).toHaveDisplayValue("Suhoor");
    expect(app.phone.storage.getDocument("alarms")).toEqual([]);
  });
});
