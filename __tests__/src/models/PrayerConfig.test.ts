import { prayerConfigSchema } from "../../../src/models/PrayerConfig";
import { buildPrayerConfig } from "../../../test/prayer/buildPrayerConfig";

const config = buildPrayerConfig("cairo");

describe("prayerConfigSchema", () => {
  it("accepts a config after a JSON round trip", () => {
    expect(prayerConfigSchema.parse(JSON.parse(JSON.stringify(config)))).toEqual(config);
  });

  it.each([
    { suhoorOffsetMin: -61 },
    { suhoorOffsetMin: 1 },
    { hijriAdjustmentDays: 3 },
    { method: "unknown" },
    { offsetsMin: { ...config.offsetsMin, fajr: 61 } },
    { reminders: { fajr: true } },
    { location: { ...config.location, lat: 91 } },
  ])("rejects %j", (overrides) => {
    expect(prayerConfigSchema.safeParse({ ...config, ...overrides }).success).toBe(false);
  });
});
