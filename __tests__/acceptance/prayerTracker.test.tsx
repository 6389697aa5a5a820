import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../src/core/time/units";
import { buildPrayerConfig } from "../../test/prayer/buildPrayerConfig";
import { openPrayerTab } from "../../test/prayer/prayerActions";
import { rejectOperation } from "../../test/wake/faults";

const CONFIG = buildPrayerConfig("london");

const getCheckbox = (name: string) => screen.getByRole("checkbox", { name });

describe("the prayer tracker", () => {
  it("shows 3 of 5 for today in the grid after three prayers are ticked", async () => {
    const app = await openPrayerTab(CONFIG);

    for (const name of ["Fajr", "Dhuhr", "Asr"]) await app.press(name, "checkbox");
    await app.press("Prayer tracker");

    expect(screen.getByRole("button", { name: /^Today, .*, 3 of 5$/ })).toBeVisible();
  });

  it("shows 30 days", async () => {
    const app = await openPrayerTab(CONFIG);

    await app.press("Prayer tracker");

    expect(screen.getAllByRole("button", { name: /of 5$/ })).toHaveLength(30);
  });

  it("edits a past day", async () => {
    const app = await openPrayerTab(CONFIG, {
      documents: { prayerLog: [{ date: "2026-12-13", done: ["fajr"] }] },
    });
    await app.press("Prayer tracker");

    await app.press("Sunday, December 13, 2026, 1 of 5");
    await app.press("Isha", "checkbox");

    expect(app.phone.storage.getDocument("prayerLog")).toEqual([
      { date: "2026-12-13", done: ["fajr", "isha"] },
    ]);
  });

  it("keeps a tick after a restart", async () => {
    const app = await openPrayerTab(CONFIG);
    await app.press("Maghrib", "checkbox");

    await app.restart();
    await app.press("Prayer", "tab");

    expect(getCheckbox("Maghrib")).toBeChecked();
  });

  it("starts a new day at midnight", async () => {
    const app = await openPrayerTab(CONFIG, { now: "2027-01-11T23:59:00Z" });
    await app.press("Isha", "checkbox");

    await app.advanceTime(MINUTE_MS);

    expect(getCheckbox("Isha")).not.toBeChecked();
  });

  it("earns no XP", async () => {
    const app = await openPrayerTab(CONFIG);
    const progress = app.phone.storage.getDocument("progress");

    await app.press("Fajr", "checkbox");

    expect(app.phone.storage.getDocument("progress")).toEqual(progress);
  });

  it("reverts and reports a tick that could not be saved", async () => {
    const app = await openPrayerTab(CONFIG);
    app.phone.storage.setItem = rejectOperation;

    await app.press("Fajr", "checkbox");

    expect(getCheckbox("Fajr")).not.toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});
