import { PRAYER_NAMES, type PrayerName } from "../../../models/PrayerConfig";
import { MAX_PRAYER_LOG_ENTRY_COUNT, type PrayerLogEntry } from "../../../models/PrayerLog";

export function getDonePrayers(log: PrayerLogEntry[], date: string): PrayerName[] {
  return log.find((entry) => entry.date === date)?.done ?? [];
}

/** Evicts by edit order, not by age, so that a wrong clock cannot erase the log. */
export function toggleLoggedPrayer(
  log: PrayerLogEntry[],
  date: string,
  toggledName: PrayerName,
): PrayerLogEntry[] {
  const previous = getDonePrayers(log, date);
  const done = PRAYER_NAMES.filter((name) =>
    name === toggledName ? !previous.includes(name) : previous.includes(name),
  );
  const otherEntries = log.filter((entry) => entry.date !== date);
  if (done.length === 0) return otherEntries;
  return [...otherEntries, { date, done }].slice(-MAX_PRAYER_LOG_ENTRY_COUNT);
}
