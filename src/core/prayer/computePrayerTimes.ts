import type { PrayerConfig } from "../../models/PrayerConfig";
import { computePrayerDay } from "./computePrayerDay";
import type { PrayerTimes } from "./timeRecords";

/** `date` is YYYY-MM-DD at the location. Returns epoch milliseconds on whole minutes. */
export function computePrayerTimes(config: PrayerConfig, date: string): PrayerTimes {
  return computePrayerDay(config, date).times;
}
