import { findNearestCity } from "../../../../src/core/cities/findNearestCity";

describe("findNearestCity", () => {
  it.each([
    [21.42, 39.83, "Mecca"],
    [69.7, 19.1, "Tromsø"],
    [79, 12, "Longyearbyen"],
  ])("finds the city nearest to %d, %d", async (lat, lng, expected) => {
    expect((await findNearestCity({ lat, lng })).city.name).toBe(expected);
  });

  it("measures across the 180th meridian", async () => {
    expect((await findNearestCity({ lat: -16.5, lng: -179.9 })).city.countryCode).toBe("FJ");
  });

  it("returns the distance in kilometres", async () => {
    const { distanceKm } = await findNearestCity({ lat: 79.223, lng: 15.647 });

    expect(distanceKm).toBeCloseTo(111, 0);
  });
});
