import { createPrayerConfig } from "../../src/core/prayer/createPrayerConfig";
import type { PrayerConfig, PrayerLocation } from "../../src/models/PrayerConfig";

export const PRAYER_LOCATIONS = {
  apia: { lat: -13.833, lng: -171.767, timeZone: "Pacific/Apia", countryCode: "WS" },
  cairo: { lat: 30.031, lng: 31.213, timeZone: "Africa/Cairo", countryCode: "EG" },
  casablanca: { lat: 33.588, lng: -7.611, timeZone: "UTC", countryCode: "MA" },
  karachi: { lat: 24.861, lng: 67.01, timeZone: "Asia/Karachi", countryCode: "PK" },
  kualaLumpur: { lat: 3.141, lng: 101.687, timeZone: "Asia/Kuala_Lumpur", countryCode: "MY" },
  london: { lat: 51.509, lng: -0.126, timeZone: "Europe/London", countryCode: "GB" },
  makkah: { lat: 21.427, lng: 39.826, timeZone: "Asia/Riyadh", countryCode: "SA" },
  oslo: { lat: 59.913, lng: 10.746, timeZone: "Europe/Oslo", countryCode: "NO" },
  stockholm: { lat: 59.329, lng: 18.069, timeZone: "Europe/Stockholm", countryCode: "SE" },
  tromso: { lat: 69.649, lng: 18.955, timeZone: "Europe/Oslo", countryCode: "NO" },
} satisfies Record<string, PrayerLocation>;

export function buildPrayerConfig(
  cityName: keyof typeof PRAYER_LOCATIONS,
  overrides: Partial<PrayerConfig> = {},
): PrayerConfig {
  return { ...createPrayerConfig(PRAYER_LOCATIONS[cityName]), ...overrides };
}
