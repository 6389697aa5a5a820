import { isRamadan } from "../../../core/prayer/hijriDate";
import { findNextTime } from "../../../core/prayer/upcomingTimes";
import type { PrayerConfig } from "../../../models/PrayerConfig";

/** Returns the date of the Ramadan fast that ends at the next Maghrib, or null if there is none. */
export function findFastDate(config: PrayerConfig, nowMs: number): string | null {
  const { date } = findNextTime(config, nowMs, ["maghrib"]);
  return isRamadan(config, date) ? date : null;
}
