import type { PrayerConfig, PrayerLocation, PrayerMethodId } from "../../models/PrayerConfig";
import { createPrayerConfig } from "./createPrayerConfig";
import { PRAYER_METHODS } from "./prayerMethods";
import { NO_OFFSETS } from "./timeRecords";

/** Also selects the method's high-latitude rule, and clears the offsets from the old method. */
export function changePrayerMethod(config: PrayerConfig, method: PrayerMethodId): PrayerConfig {
  if (method === config.method) return config;
  return {
    ...config,
    method,
    highLatitudeRule: PRAYER_METHODS[method].defaultHighLatitudeRule,
    offsetsMin: NO_OFFSETS,
  };
}

/**
 * Other coordinates clear the offsets, which describe one mosque. Another country also brings its
 * own calculation defaults. The suhoor offset and the reminders always stay.
 */
export function changePrayerLocation(config: PrayerConfig, location: PrayerLocation): PrayerConfig {
  const defaults = createPrayerConfig(location);
  if (location.countryCode !== config.location.countryCode) {
    return { ...defaults, suhoorOffsetMin: config.suhoorOffsetMin, reminders: config.reminders };
  }
  const hasMoved = location.lat !== config.location.lat || location.lng !== config.location.lng;
  const { offsetsMin } = hasMoved ? defaults : config;
  return { ...config, location: defaults.location, offsetsMin };
}
