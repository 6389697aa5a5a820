import { tzOffset } from "@date-fns/tz";

import type { PrayerLocation } from "../../models/PrayerConfig";
import { MINUTE_MS } from "../time/units";
import { getUtcOffsetMs } from "../time/zonedTime";

type ZonedLocation = Pick<PrayerLocation, "lng" | "timeZone">;

export const LONGITUDE_DEGREES_PER_HOUR = 15;

/** Zones added or renamed since 2016, each with an older zone that keeps the same time. */
const OLDER_EQUIVALENTS: Partial<Record<string, string>> = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "Etc/GMT+3",
  "America/Nuuk": "America/Godthab",
  "America/Punta_Arenas": "Etc/GMT+3",
  "Asia/Atyrau": "Asia/Aqtau",
  "Asia/Famagusta": "Asia/Nicosia",
  "Asia/Qostanay": "Asia/Aqtobe",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
  "Europe/Saratov": "Europe/Samara",
  "Pacific/Kanton": "Pacific/Enderbury",
};

function getNauticalTimeZone(lng: number): string {
  const offsetHours = Math.round(lng / LONGITUDE_DEGREES_PER_HOUR);
  // The sign of an Etc zone is inverted: Etc/GMT-3 is UTC+3.
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}

/** Returns `timeZone`, or the closest substitute when the phone's Intl does not know it. */
export function getSupportedTimeZone({ lng, timeZone }: ZonedLocation): string {
  const isSupported = !Number.isNaN(tzOffset(timeZone, new Date(0)));
  if (isSupported) return timeZone;
  return OLDER_EQUIVALENTS[timeZone] ?? getNauticalTimeZone(lng);
}

/** Returns how far the clocks at `location` are ahead of the phone's; 0 when they agree. */
export function getClockDifferenceMin(
  location: ZonedLocation,
  phoneTimeZone: string,
  nowMs: number,
): number {
  const locationOffsetMs = getUtcOffsetMs(nowMs, getSupportedTimeZone(location));
  return (locationOffsetMs - getUtcOffsetMs(nowMs, phoneTimeZone)) / MINUTE_MS;
}
