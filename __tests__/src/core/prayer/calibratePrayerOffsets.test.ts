import { calibratePrayerOffsets } from "../../../../src/core/prayer/calibratePrayerOffsets";
import { NO_OFFSETS } from "../../../../src/core/prayer/timeRecords";
import { buildPrayerConfig } from "../../../../test/prayer/buildPrayerConfig";

// On this date the method gives Fajr 05:02, Maghrib 19:18 and Isha 20:37.
const DATE = "2025-09-01";
const config = buildPrayerConfig("cairo");

describe("calibratePrayerOffsets", () => {
  it("stores the difference of each typed time from the method's", () => {
    const result = calibratePrayerOffsets(config, DATE, { fajr: "04:55", isha: "20:45" });

    expect(result).toEqual({
      isOk: true,
      config: { ...config, offsetsMin: { ...NO_OFFSETS, fajr: -7, isha: 8 } },
    });
  });

  it.each([
    "19:20",
    "7:20",
    " 7:20 PM ",
    "7.20 p.m.",
    "19h20",
    "720",
    "1920",
    "19 20",
    "٧:٢٠ م",
    "۱۹:۲۰",
    "１９：２０",
  ])("reads %j as Maghrib at 19:20", (maghrib) => {
    expect(calibratePrayerOffsets(config, DATE, { maghrib })).toMatchObject({
      config: { offsetsMin: { maghrib: 2 } },
    });
  });

  it.each([
    ["replaces the earlier offset of a typed time", "05:04", 2],
    ["keeps the earlier offset of a blank time", " ", 9],
  ])("%s", (_title, fajr, expectedMin) => {
    const calibratedConfig = { ...config, offsetsMin: { ...NO_OFFSETS, fajr: 9 } };

    const result = calibratePrayerOffsets(calibratedConfig, DATE, { fajr, dhuhr: "12:55" });

    expect(result).toMatchObject({ config: { offsetsMin: { fajr: expectedMin } } });
  });

  it("switches to the Hanafi school when the typed Asr follows it", () => {
    expect(calibratePrayerOffsets(config, DATE, { asr: "5:30" })).toMatchObject({
      config: { asrSchool: "hanafi" },
    });
  });

  it("reads an Isha after midnight as part of the same night", () => {
    const result = calibratePrayerOffsets(buildPrayerConfig("oslo"), "2027-06-21", {
      isha: "00:05",
    });

    expect(result).toMatchObject({ config: { offsetsMin: { isha: 20 } } });
  });

  it.each([
    [{ fajr: " " }, { cause: "noTimes" }],
    [{ fajr: "dawn" }, { cause: "invalidTime", name: "fajr" }],
    [{ fajr: "5:75" }, { cause: "invalidTime", name: "fajr" }],
    [{ isha: "25:00" }, { cause: "invalidTime", name: "isha" }],
    [{ fajr: "03:02" }, { cause: "tooFar", name: "fajr", differenceMin: -120 }],
  ])("rejects %j with %j", (typedTimes, expectedError) => {
    expect(calibratePrayerOffsets(config, DATE, typedTimes)).toEqual({
      isOk: false,
      errors: [expectedError],
    });
  });

  it("rejects an Isha before Maghrib", () => {
    expect(calibratePrayerOffsets(config, DATE, { maghrib: "20:00", isha: "19:50" })).toEqual({
      isOk: false,
      errors: [
        { cause: "outOfOrder", name: "maghrib" },
        { cause: "outOfOrder", name: "isha" },
      ],
    });
  });
});
