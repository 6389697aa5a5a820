import {
  PRAYER_NAMES,
  type PrayerConfig,
  type PrayerName,
  type PrayerTimeName,
} from "../../models/PrayerConfig";
import { addDaysToDate } from "../time/localDate";
import { toLocalDate } from "../time/zonedTime";
import { roundToMinute } from "./arithmetic";
import { computePrayerDay } from "./computePrayerDay";

export interface UpcomingTime<Name extends PrayerTimeName> {
  name: Name;
  /** The date of the timetable row, which is the day before for an Isha after midnight. */
  date: string;
  epochMs: number;
  isEstimate: boolean;
}

interface TimeWindow {
  startMs: number;
  endMs: number;
}

/** Returns the first time after `nowMs` among `names`, which are in timetable order. */
export function findNextTime<Name extends PrayerTimeName>(
  config: PrayerConfig,
  nowMs: number,
  names: readonly [Name, ...Name[]],
): UpcomingTime<Name> {
  let date = addDaysToDate(toLocalDate(nowMs, config.location.timeZone), -1);
  while (true) {
    const { times, isEstimate } = computePrayerDay(config, date);
    const name = names.find((candidate) => times[candidate] > nowMs);
    if (name !== undefined)
      return { name, date, epochMs: times[name], isEstimate: isEstimate[name] };
    date = addDaysToDate(date, 1);
  }
}

export function findNextPrayer(config: PrayerConfig, nowMs: number): UpcomingTime<PrayerName> {
  return findNextTime(config, nowMs, PRAYER_NAMES);
}

export function getLastThirdOfNight(maghribMs: number, nextFajrMs: number): TimeWindow {
  return { startMs: roundToMinute(nextFajrMs - (nextFajrMs - maghribMs) / 3), endMs: nextFajrMs };
}

/** Returns the Tahajjud window that contains `nowMs`, or else the next one. */
export function findTahajjudWindow(
  config: PrayerConfig,
  nowMs: number,
): TimeWindow & { isEstimate: boolean } {
  const fajr = findNextTime(config, nowMs, ["fajr"]);
  const previousDay = computePrayerDay(config, addDaysToDate(fajr.date, -1));
  return {
    ...getLastThirdOfNight(previousDay.times.maghrib, fajr.epochMs),
    isEstimate: fajr.isEstimate || previousDay.isEstimate.maghrib,
  };
}
