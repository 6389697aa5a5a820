import {
  type PrayerConfig,
  prayerConfigSchema,
  type PrayerLocation,
} from "../../models/PrayerConfig";
import { getDefaultAsrSchool, getDefaultMethod } from "./countryDefaults";
import { getSupportedTimeZone } from "./locationTimeZone";
import { PRAYER_METHODS } from "./prayerMethods";
import { NO_OFFSETS } from "./timeRecords";

/** Returns the defaults of the location's country. Throws when `location` is out of range. */
export function createPrayerConfig(location: PrayerLocation): PrayerConfig {
  const method = getDefaultMethod(location.countryCode);
  return prayerConfigSchema.parse({
    location: { ...location, timeZone: getSupportedTimeZone(location) },
    method,
    asrSchool: getDefaultAsrSchool(location.countryCode),
    highLatitudeRule: PRAYER_METHODS[method].defaultHighLatitudeRule,
    offsetsMin: NO_OFFSETS,
    hijriAdjustmentDays: 0,
    suhoorOffsetMin: 0,
    reminders: { fajr: false, dhuhr: false, asr: false, maghrib: false, isha: false },
  } satisfies PrayerConfig);
}
