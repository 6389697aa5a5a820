import { computePrayerTimes } from "../../../../src/core/prayer/computePrayerTimes";
import {
  findNextPrayer,
  findNextTime,
  findTahajjudWindow,
  getLastThirdOfNight,
} from "../../../../src/core/prayer/upcomingTimes";
import { toEpochMs } from "../../../../src/core/time/zonedTime";
import { buildPrayerConfig } from "../../../../test/prayer/buildPrayerConfig";

const config = buildPrayerConfig("cairo");
const times = computePrayerTimes(config, "2027-03-01");

describe("findNextPrayer", () => {
  it.each([
    ["just before Fajr", times.fajr - 1, "fajr", "2027-03-01"],
    ["at Fajr", times.fajr, "dhuhr", "2027-03-01"],
    ["at Isha", times.isha, "fajr", "2027-03-02"],
  ])("finds the next prayer %s", (_moment, nowMs, name, date) => {
    expect(findNextPrayer(config, nowMs)).toMatchObject({ name, date });
  });

  it("finds the previous date's Isha when it falls after midnight", () => {
    const osloConfig = buildPrayerConfig("oslo", { highLatitudeRule: "middleOfNight" });

    const prayer = findNextPrayer(osloConfig, toEpochMs("2027-06-22", "00:05", "Europe/Oslo"));

    expect(prayer).toMatchObject({ name: "isha", date: "2027-06-21" });
  });
});

describe("findNextTime", () => {
  it("finds sunrise once Fajr has begun", () => {
    expect(findNextTime(config, times.fajr, ["fajr", "sunrise"])).toMatchObject({
      name: "sunrise",
      epochMs: times.sunrise,
    });
  });
});

describe("getLastThirdOfNight", () => {
  it("starts at 01:30 between a Maghrib at 00:05 and a Fajr at 02:13", () => {
    const { startMs } = getLastThirdOfNight(
      Date.parse("2027-06-22T00:05Z"),
      Date.parse("2027-06-22T02:13Z"),
    );

    expect(startMs).toBe(Date.parse("2027-06-22T01:30Z"));
  });
});

describe("findTahajjudWindow", () => {
  it("returns the current window until Fajr", () => {
    expect(findTahajjudWindow(config, times.fajr - 1).endMs).toBe(times.fajr);
  });

  it("returns the coming night's window from Fajr on", () => {
    const nextFajrMs = computePrayerTimes(config, "2027-03-02").fajr;

    expect(findTahajjudWindow(config, times.fajr)).toMatchObject(
      getLastThirdOfNight(times.maghrib, nextFajrMs),
    );
  });

  it("marks the window as an estimate in polar day", () => {
    expect(
      findTahajjudWindow(buildPrayerConfig("tromso"), Date.parse("2027-06-21T12:00Z")).isEstimate,
    ).toBe(true);
  });
});
