import type { PrayerConfig, PrayerTimeName } from "../../models/PrayerConfig";
import { localDateSchema } from "../../models/primitives";
import { DAY_MS, MINUTE_MS } from "../time/units";
import { clamp, roundToMinute } from "./arithmetic";
import { computeBaseTimes } from "./computeBaseTimes";
import { PRAYER_METHODS } from "./prayerMethods";
import { mapTimeNames, type PrayerTimes } from "./timeRecords";

export interface PrayerDay {
  /** Whole minutes in increasing order. Dhuhr falls on the date; the others may cross midnight. */
  readonly times: PrayerTimes;
  /** True for a time that the high-latitude rule set in place of the sun's position. */
  readonly isEstimate: Readonly<Record<PrayerTimeName, boolean>>;
}

// A config is immutable, so its days stay valid and are released with it.
const daysByConfig = new WeakMap<PrayerConfig, Map<string, PrayerDay>>();

function getMethodOffsetMin({ location, method }: PrayerConfig, name: PrayerTimeName): number {
  const { offsetsMin, elevationMinPerKm = 0 } = PRAYER_METHODS[method];
  const offsetMin = offsetsMin?.[name] ?? 0;
  const elevationKm = Math.max(location.elevationM ?? 0, 0) / 1000;
  if (name === "sunrise") return offsetMin - elevationKm * elevationMinPerKm;
  if (name === "maghrib") return offsetMin + elevationKm * elevationMinPerKm;
  return offsetMin;
}

/**
 * Offsets can exceed the gaps of a very short day or night. This keeps the times a minute apart
 * and between two solar midnights, and moves sunrise and Maghrib last.
 */
function enforceOrder(times: PrayerTimes, noonMs: number): PrayerTimes {
  const firstMs = noonMs - DAY_MS / 2;
  // The next rounded noon can come a minute early.
  const lastMs = noonMs + DAY_MS / 2 - 2 * MINUTE_MS;
  const sunrise = clamp(times.sunrise, firstMs + MINUTE_MS, noonMs - MINUTE_MS);
  const maghrib = clamp(times.maghrib, noonMs + 2 * MINUTE_MS, lastMs - MINUTE_MS);
  const dhuhr = clamp(times.dhuhr, sunrise + MINUTE_MS, maghrib - 2 * MINUTE_MS);
  return {
    fajr: clamp(times.fajr, firstMs, sunrise - MINUTE_MS),
    sunrise,
    dhuhr,
    asr: clamp(times.asr, dhuhr + MINUTE_MS, maghrib - MINUTE_MS),
    maghrib,
    isha: clamp(times.isha, maghrib + MINUTE_MS, lastMs),
  };
}

function computeUncachedDay(config: PrayerConfig, date: string): PrayerDay {
  if (!localDateSchema.safeParse(date).success) {
    throw new RangeError(`date must be a valid YYYY-MM-DD date, received ${date}`);
  }
  const baseTimes = computeBaseTimes(config, date);
  const times = mapTimeNames((name) => {
    const offsetMin = getMethodOffsetMin(config, name) + config.offsetsMin[name];
    return roundToMinute(baseTimes[name].epochMs + offsetMin * MINUTE_MS);
  });
  return {
    times: enforceOrder(times, roundToMinute(baseTimes.dhuhr.epochMs)),
    isEstimate: mapTimeNames((name) => baseTimes[name].isEstimate),
  };
}

/** `date` is YYYY-MM-DD at the location. Results are cached for each `config` object. */
export function computePrayerDay(config: PrayerConfig, date: string): PrayerDay {
  const days = daysByConfig.get(config) ?? new Map<string, PrayerDay>();
  const day = days.get(date) ?? computeUncachedDay(config, date);
  daysByConfig.set(config, days.set(date, day));
  return day;
}
