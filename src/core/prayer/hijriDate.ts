import { IslamicUmalquraCalendar, parseDate, toCalendar } from "@internationalized/date";

import type { PrayerConfig } from "../../models/PrayerConfig";
import { addDaysToDate } from "../time/localDate";

export interface HijriDate {
  year: number;
  /** 1 is Muharram. */
  month: number;
  day: number;
}

const RAMADAN_MONTH = 9;

/** Returns the adjusted Umm al-Qura date that holds during the daylight of `date`. */
export function getHijriDate(config: PrayerConfig, date: string): HijriDate {
  const adjustedDate = parseDate(addDaysToDate(date, config.hijriAdjustmentDays));
  const { year, month, day } = toCalendar(adjustedDate, new IslamicUmalquraCalendar());
  return { year, month, day };
}

export function isRamadan(config: PrayerConfig, date: string): boolean {
  return getHijriDate(config, date).month === RAMADAN_MONTH;
}
