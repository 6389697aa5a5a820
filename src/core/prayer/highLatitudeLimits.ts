import type { HighLatitudeRuleId } from "../../models/PrayerConfig";
import { HOUR_MS, MINUTE_MS } from "../time/units";
import type { PrayerMethod } from "./prayerMethods";

interface HighLatitudeLimits {
  /** The largest fraction of the night between Fajr and sunrise. */
  fajrFraction: number;
  /** The largest fraction of the night between sunset and Isha. */
  ishaFraction: number;
  /** A shorter or missing day is extended to this length. */
  minDayMs: number;
  /** A shorter or missing night is extended to this length. */
  minNightMs: number;
}

/** Two hours is the midsummer night at latitude 65. */
const POLAR_LIMITS = { minDayMs: 2 * HOUR_MS, minNightMs: 2 * HOUR_MS };

/** The Swedish timetables keep five hours of each, counted after 14 minutes of offsets. */
const FIVE_HOUR_LIMITS = {
  minDayMs: 5 * HOUR_MS - 14 * MINUTE_MS,
  minNightMs: 5 * HOUR_MS + 14 * MINUTE_MS,
};

/** The twilight-angle rule allows a sixtieth of the night for each degree. */
const DEGREES_PER_NIGHT = 60;

/** At half of the night, Isha would coincide with the next Fajr. */
const MAX_ISHA_FRACTION = 1 / 3;

function getRuleLimits(
  rule: HighLatitudeRuleId,
  fajrAngle: number,
  ishaAngle: number,
): HighLatitudeLimits {
  switch (rule) {
    case "twilightAngle":
      return {
        fajrFraction: fajrAngle / DEGREES_PER_NIGHT,
        ishaFraction: ishaAngle / DEGREES_PER_NIGHT,
        ...POLAR_LIMITS,
      };
    case "seventhOfNight":
      return { fajrFraction: 1 / 7, ishaFraction: 1 / 7, ...POLAR_LIMITS };
    case "fifthOfNight":
      return { fajrFraction: 0.22, ishaFraction: 0.2, ...FIVE_HOUR_LIMITS };
    // adhan applies the tighter seasonal limit itself.
    case "seasonal":
    case "middleOfNight":
      return { fajrFraction: 1 / 2, ishaFraction: MAX_ISHA_FRACTION, ...POLAR_LIMITS };
  }
}

export function getHighLatitudeLimits(
  rule: HighLatitudeRuleId,
  { fajrAngle, isha }: PrayerMethod,
): HighLatitudeLimits {
  if ("angle" in isha) return getRuleLimits(rule, fajrAngle, isha.angle);
  // An Isha at a fixed delay does not depend on twilight, and only has to fit into the night.
  return { ...getRuleLimits(rule, fajrAngle, 0), ishaFraction: MAX_ISHA_FRACTION };
}
