import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time/units";

/** An entry is up to six ASCII digits, which fill HHMMSS from the end. */
export const DURATION_ENTRY_LENGTH = 6;

export const DURATION_UNITS = ["hours", "minutes", "seconds"] as const;

export type DurationUnit = (typeof DURATION_UNITS)[number];

export function splitDurationEntry(entry: string): Record<DurationUnit, string> {
  const digits = entry.padStart(DURATION_ENTRY_LENGTH, "0");
  return { hours: digits.slice(0, 2), minutes: digits.slice(2, 4), seconds: digits.slice(4) };
}

/** Minutes and seconds above 59 carry over, so "90" is one and a half minutes. */
export function parseDurationEntryMs(entry: string): number {
  const { hours, minutes, seconds } = splitDurationEntry(entry);
  return Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
}
