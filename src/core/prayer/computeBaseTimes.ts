import type { PrayerTimes as SolarTimes } from "adhan";

import type { PrayerConfig, PrayerTimeName } from "../../models/PrayerConfig";
import { DAY_MS, HOUR_MS } from "../time/units";
import { clamp } from "./arithmetic";
import { computeSolarTimes } from "./computeSolarTimes";
import { getHighLatitudeLimits } from "./highLatitudeLimits";
import { PRAYER_METHODS } from "./prayerMethods";

interface BaseTime {
  epochMs: number;
  /** True when a rule set the time in place of the sun's position. */
  isEstimate: boolean;
}

/** On a shorter day the sun barely clears the horizon, so no shadow defines Asr. */
const MIN_DAY_FOR_ASR_MS = 2.5 * HOUR_MS;

/** Returns the time from sunrise to sunset: 24 hours in polar day, and 0 in polar night. */
function getSolarDayMs(solar: SolarTimes, date: string): number {
  const dayMs = solar.sunset.getTime() - solar.sunrise.getTime();
  if (!Number.isNaN(dayMs)) return dayMs;

  const monthAndDay = date.slice(5);
  const isNorthernSummer = monthAndDay >= "03-21" && monthAndDay <= "09-22";
  const isNorthern = solar.coordinates.latitude > 0;
  return isNorthern === isNorthernSummer ? DAY_MS : 0;
}

/** Returns `solarTime` if it lies between `horizonMs` (sunrise or sunset) and `limitMs`. */
function limitTwilight(solarTime: Date, horizonMs: number, limitMs: number): BaseTime {
  const solarMs = solarTime.getTime();
  const isWithinLimit =
    solarMs > Math.min(horizonMs, limitMs) && solarMs < Math.max(horizonMs, limitMs);
  return { epochMs: isWithinLimit ? solarMs : limitMs, isEstimate: !isWithinLimit };
}

function getAsr(solar: SolarTimes, solarDayMs: number, sunsetMs: number): BaseTime {
  const noonMs = solar.dhuhr.getTime();
  const asrMs = solar.asr.getTime();
  const isDefined = solarDayMs >= MIN_DAY_FOR_ASR_MS && asrMs > noonMs && asrMs < sunsetMs;
  return { epochMs: isDefined ? asrMs : (noonMs + sunsetMs) / 2, isEstimate: !isDefined };
}

/** Returns the times before offsets and rounding, with estimates where the sun gives none. */
export function computeBaseTimes(
  config: PrayerConfig,
  date: string,
): Record<PrayerTimeName, BaseTime> {
  const method = PRAYER_METHODS[config.method];
  const limits = getHighLatitudeLimits(config.highLatitudeRule, method);
  const solar = computeSolarTimes(config, date);
  const noonMs = solar.dhuhr.getTime();

  const solarDayMs = getSolarDayMs(solar, date);
  const dayMs = clamp(solarDayMs, limits.minDayMs, DAY_MS - limits.minNightMs);
  const isPolar = dayMs !== solarDayMs;
  if (isPolar && config.highLatitudeRule === "seasonal") {
    // adhan counts the seasonal twilight from a real sunrise and sunset.
    return computeBaseTimes({ ...config, highLatitudeRule: "seventhOfNight" }, date);
  }
  const sunriseMs = isPolar ? noonMs - dayMs / 2 : solar.sunrise.getTime();
  const sunsetMs = sunriseMs + dayMs;

  const nightMs = DAY_MS - dayMs;
  const fajr = limitTwilight(solar.fajr, sunriseMs, sunriseMs - limits.fajrFraction * nightMs);
  const isha = limitTwilight(solar.isha, sunsetMs, sunsetMs + limits.ishaFraction * nightMs);
  const maghrib =
    method.maghribAngle === undefined
      ? { epochMs: sunsetMs, isEstimate: isPolar }
      : limitTwilight(solar.maghrib, sunsetMs, (sunsetMs + isha.epochMs) / 2);

  return {
    fajr,
    sunrise: { epochMs: sunriseMs, isEstimate: isPolar },
    dhuhr: { epochMs: noonMs, isEstimate: false },
    asr: getAsr(solar, solarDayMs, sunsetMs),
    maghrib,
    isha,
  };
}
