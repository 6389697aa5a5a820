import type { PrayerConfig, PrayerTimeName } from "../../models/PrayerConfig";
import { listMonthDates } from "../time/calendarMonth";
import { toLocalTime } from "../time/zonedTime";
import { computePrayerDay, type PrayerDay } from "./computePrayerDay";
import { getHijriDate, type HijriDate } from "./hijriDate";
import { mapTimeNames } from "./timeRecords";

export interface MonthTableRow extends PrayerDay {
  date: string;
  hijriDate: HijriDate;
  /** HH:mm at the location. */
  localTimes: Record<PrayerTimeName, string>;
}

/** Returns one row for each day of `month`, which is YYYY-MM. */
export function computeMonthTable(config: PrayerConfig, month: string): MonthTableRow[] {
  return listMonthDates(month).map((date) => {
    const day = computePrayerDay(config, date);
    const localTimes = mapTimeNames((name) =>
      toLocalTime(day.times[name], config.location.timeZone),
    );
    return { ...day, date, hijriDate: getHijriDate(config, date), localTimes };
  });
}
