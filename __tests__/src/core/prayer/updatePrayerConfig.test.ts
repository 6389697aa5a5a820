import { NO_OFFSETS } from "../../../../src/core/prayer/timeRecords";
import {
  changePrayerLocation,
  changePrayerMethod,
} from "../../../../src/core/prayer/updatePrayerConfig";
import { buildPrayerConfig, PRAYER_LOCATIONS } from "../../../../test/prayer/buildPrayerConfig";

const personalSettings = {
  suhoorOffsetMin: -30,
  reminders: { fajr: false, dhuhr: true, asr: true, maghrib: false, isha: false },
};
const config = buildPrayerConfig("oslo", {
  ...personalSettings,
  method: "egypt",
  offsetsMin: { ...NO_OFFSETS, fajr: 5 },
});

describe("changePrayerMethod", () => {
  it("selects the method's high-latitude rule", () => {
    expect(changePrayerMethod(config, "moonsighting").highLatitudeRule).toBe("seasonal");
  });

  it("clears the offsets", () => {
    expect(changePrayerMethod(config, "moonsighting").offsetsMin).toEqual(NO_OFFSETS);
  });

  it("changes nothing when the current method is selected again", () => {
    expect(changePrayerMethod(config, "egypt")).toBe(config);
  });
});

describe("changePrayerLocation", () => {
  it("clears only the offsets within a country", () => {
    const location = PRAYER_LOCATIONS.tromso;

    expect(changePrayerLocation(config, location)).toEqual({
      ...config,
      location,
      offsetsMin: NO_OFFSETS,
    });
  });

  it("keeps only the suhoor offset and the reminders in another country", () => {
    expect(changePrayerLocation(config, PRAYER_LOCATIONS.karachi)).toEqual(
      buildPrayerConfig("karachi", personalSettings),
    );
  });

  it("changes nothing when the current city is selected again", () => {
    expect(changePrayerLocation(config, PRAYER_LOCATIONS.oslo)).toEqual(config);
  });
});
