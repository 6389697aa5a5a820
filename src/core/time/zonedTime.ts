import { tzOffset } from "@date-fns/tz";

import { DAY_MS, MINUTE_MS } from "./units";

export function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const offsetMin = tzOffset(timeZone, new Date(epochMs));
  if (Number.isNaN(offsetMin)) {
    throw new RangeError(`timeZone must be a known IANA zone, received ${timeZone}`);
  }
  return offsetMin * MINUTE_MS;
}

function toLocalIsoString(epochMs: number, timeZone: string): string {
  return new Date(epochMs + getUtcOffsetMs(epochMs, timeZone)).toISOString();
}

/** Returns YYYY-MM-DD. */
export function toLocalDate(epochMs: number, timeZone: string): string {
  return toLocalIsoString(epochMs, timeZone).slice(0, 10);
}

/** Returns HH:mm. */
export function toLocalTime(epochMs: number, timeZone: string): string {
  return toLocalIsoString(epochMs, timeZone).slice(11, 16);
}

/** A `time` in a DST gap shifts forward by the gap. A repeated `time` gives its first instant. */
export function toEpochMs(date: string, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (offsetBeforeMs === offsetAfterMs) return wallClockMs - offsetBeforeMs;

  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}
