import type { PrayerConfig, PrayerTimeName } from "../../models/PrayerConfig";

/** Epoch milliseconds. */
export type PrayerTimes = Readonly<Record<PrayerTimeName, number>>;

export function mapTimeNames<Value>(
  getValue: (name: PrayerTimeName) => Value,
): Record<PrayerTimeName, Value> {
  return {
    fajr: getValue("fajr"),
    sunrise: getValue("sunrise"),
    dhuhr: getValue("dhuhr"),
    asr: getValue("asr"),
    maghrib: getValue("maghrib"),
    isha: getValue("isha"),
  };
}

export const NO_OFFSETS: PrayerConfig["offsetsMin"] = mapTimeNames(() => 0);
