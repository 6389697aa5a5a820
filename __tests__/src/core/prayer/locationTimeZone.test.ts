import {
  getClockDifferenceMin,
  getSupportedTimeZone,
} from "../../../../src/core/prayer/locationTimeZone";
import { PRAYER_LOCATIONS } from "../../../../test/prayer/buildPrayerConfig";

describe("getSupportedTimeZone", () => {
  afterEach(() => jest.restoreAllMocks());

  it("keeps a known zone", () => {
    expect(getSupportedTimeZone(PRAYER_LOCATIONS.oslo)).toBe("Europe/Oslo");
  });

  it.each([
    ["America/Coyhaique", -72, "Etc/GMT+3"],
    ["Europe/Kyiv", 30.5, "Europe/Kiev"],
    ["America/Future", -100, "Etc/GMT+7"],
    ["Africa/Future", 1, "Etc/GMT+0"],
  ])("replaces %s on a phone that does not know it", (timeZone, lng, expected) => {
    jest.spyOn(Intl, "DateTimeFormat").mockImplementationOnce(() => {
      throw new RangeError(`Invalid time zone specified: ${timeZone}`);
    });

    expect(getSupportedTimeZone({ timeZone, lng })).toBe(expected);
  });
});

describe("getClockDifferenceMin", () => {
  it.each([
    ["Europe/Berlin", 0],
    ["Europe/London", 60],
    ["Asia/Kolkata", -210],
  ])("compares Oslo in summer with a phone in %s", (phoneTimeZone, expectedMin) => {
    expect(
      getClockDifferenceMin(PRAYER_LOCATIONS.oslo, phoneTimeZone, Date.parse("2027-06-21")),
    ).toBe(expectedMin);
  });
});
