import { findNearestCity } from "../../../../src/core/cities/findNearestCity";
import {
  createCityLocation,
  createCoordinatesLocation,
} from "../../../../src/core/prayer/createLocation";
import { createPrayerConfig } from "../../../../src/core/prayer/createPrayerConfig";
import { PRAYER_LOCATIONS } from "../../../../test/prayer/buildPrayerConfig";

describe("createPrayerConfig", () => {
  it.each([
    ["MY", "malaysia", "standard", "twilightAngle"],
    ["PK", "karachi", "hanafi", "twilightAngle"],
    ["TR", "turkey", "standard", "twilightAngle"],
    ["SE", "sweden", "standard", "fifthOfNight"],
    ["GB", "london", "standard", "seasonal"],
    ["JP", "muslimWorldLeague", "standard", "twilightAngle"],
  ])("selects the defaults of %s", (countryCode, method, asrSchool, highLatitudeRule) => {
    const config = createPrayerConfig({ ...PRAYER_LOCATIONS.cairo, countryCode });

    expect(config).toMatchObject({ method, asrSchool, highLatitudeRule });
  });

  it("replaces a zone that the phone does not know", () => {
    const config = createPrayerConfig({ ...PRAYER_LOCATIONS.cairo, timeZone: "Africa/Unknown" });

    expect(config.location.timeZone).toBe("Etc/GMT-2");
  });

  it("keeps the id and the name of a chosen city", async () => {
    const { city } = await findNearestCity(PRAYER_LOCATIONS.makkah);

    expect(createPrayerConfig(createCityLocation(city)).location).toMatchObject({
      cityId: 104515,
      name: "Mecca",
    });
  });

  it("completes typed coordinates from the nearest city", async () => {
    const coordinates = { lat: 21.4, lng: 39.9 };
    const { city } = await findNearestCity(coordinates);

    expect(createPrayerConfig(createCoordinatesLocation(coordinates, city)).location).toEqual({
      ...coordinates,
      timeZone: "Asia/Riyadh",
      countryCode: "SA",
      elevationM: city.elevationM,
    });
  });
});
