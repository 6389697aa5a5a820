import {
  PRAYER_TIME_NAMES,
  type PrayerConfig,
  type PrayerTimeName,
} from "../../../models/PrayerConfig";

/** Lists the times that have a mosque offset. */
export function listAdjustedTimeNames({ offsetsMin }: PrayerConfig): PrayerTimeName[] {
  return PRAYER_TIME_NAMES.filter((name) => offsetsMin[name] !== 0);
}
