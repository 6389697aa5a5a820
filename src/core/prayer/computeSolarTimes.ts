import { CalculationParameters, Coordinates, Madhab, PrayerTimes, Rounding } from "adhan";

import type { PrayerConfig, PrayerLocation } from "../../models/PrayerConfig";
import { parseLocalDate } from "../time/localDate";
import { DAY_MS, HOUR_MS } from "../time/units";
import { getUtcOffsetMs } from "../time/zonedTime";
import { isRamadan } from "./hijriDate";
import { getSupportedTimeZone, LONGITUDE_DEGREES_PER_HOUR } from "./locationTimeZone";
import { PRAYER_METHODS } from "./prayerMethods";

/** Only beyond this longitude does a zone's date differ from the solar date. */
const DATE_LINE_MIN_LONGITUDE = 140;

/** Lifts adhan's own twilight limit, so that the caller can apply one and tell when it applied. */
class UnlimitedTwilightParameters extends CalculationParameters {
  override nightPortions(): { fajr: number; isha: number } {
    return { fajr: 1, isha: 1 };
  }
}

function createParameters(config: PrayerConfig, date: string): CalculationParameters {
  const { fajrAngle, isha, maghribAngle } = PRAYER_METHODS[config.method];
  const parameters = new UnlimitedTwilightParameters(
    config.highLatitudeRule === "seasonal" ? "MoonsightingCommittee" : "Other",
    fajrAngle,
  );
  if ("angle" in isha) {
    parameters.ishaAngle = isha.angle;
  } else {
    const { delayMin, ramadanDelayMin = delayMin } = isha;
    parameters.ishaInterval = isRamadan(config, date) ? ramadanDelayMin : delayMin;
  }
  parameters.maghribAngle = maghribAngle ?? 0;
  parameters.madhab = config.asrSchool === "hanafi" ? Madhab.Hanafi : Madhab.Shafi;
  parameters.rounding = Rounding.None;
  return parameters;
}

/** Returns by how many days the civil date leads the solar date: 1 in Samoa, usually 0. */
function getDateLineShiftDays(location: PrayerLocation, date: string): number {
  // A zone lookup can cost more than the whole calculation, so it is skipped where possible.
  if (Math.abs(location.lng) < DATE_LINE_MIN_LONGITUDE) return 0;
  const zoneOffsetMs = getUtcOffsetMs(Date.parse(date), getSupportedTimeZone(location));
  const solarOffsetMs = (location.lng / LONGITUDE_DEGREES_PER_HOUR) * HOUR_MS;
  return Math.round((zoneOffsetMs - solarOffsetMs) / DAY_MS);
}

/**
 * Returns the unrounded astronomical times. Dhuhr always exists. Another time that does not occur
 * is an invalid date or, for Fajr and Isha, may lie a whole night from sunrise or sunset.
 */
export function computeSolarTimes(config: PrayerConfig, date: string): PrayerTimes {
  const { location } = config;
  const { year, month, day } = parseLocalDate(date);
  // adhan reads the device-local fields of this date, and takes them as the solar date.
  const solarDate = new Date(year, month - 1, day - getDateLineShiftDays(location, date), 12);
  const coordinates = new Coordinates(location.lat, location.lng);
  return new PrayerTimes(coordinates, solarDate, createParameters(config, date));
}
