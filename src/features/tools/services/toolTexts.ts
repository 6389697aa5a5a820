import type { TFunction } from "i18next";

import type { Formatter } from "../../../core/i18n/createFormatter";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { DAY_MS, SECOND_MS } from "../../../core/time/units";
import { toLocalDate, toLocalTime } from "../../../core/time/zonedTime";
import { STOPWATCH_RESOLUTION_MS } from "../../../core/tools/laps";
import type { TimeCounter } from "../../../models/TimeCounter";

const MAX_RELATIVE_DISTANCE_MS = 180 * DAY_MS;

/** Rounds up, so that a countdown shows zero only once it has finished. */
export function formatCountdown({ formatElapsed }: Formatter, remainingMs: number): string {
  return formatElapsed(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}

/** Adds the date if the time of day alone would be ambiguous. */
export function formatEndTime(
  { formatDate, formatTime }: Formatter,
  remainingMs: number,
  { nowMs, timeZone }: { nowMs: number; timeZone: string },
): string {
  const endMs = nowMs + remainingMs;
  const time = formatTime(toLocalTime(endMs, timeZone));
  if (remainingMs < DAY_MS) return time;
  return `${time} (${formatDate(toLocalDate(endMs, timeZone), "dayMonth")})`;
}

/** "4:05.37" */
export function formatWithHundredths(formatter: Formatter, durationMs: number): string {
  const hundredths = String(Math.floor((durationMs % SECOND_MS) / STOPWATCH_RESOLUTION_MS));
  return `${formatter.formatElapsed(durationMs)}.${formatter.localizeDigits(hundredths.padStart(2, "0"))}`;
}

/** A relative date has no year, so a distant date is written in full. */
export function formatDueDate(formatter: Formatter, date: string, today: string): string {
  return Math.abs(Date.parse(date) - Date.parse(today)) <= MAX_RELATIVE_DISTANCE_MS
    ? formatter.formatRelativeDate(date, today)
    : formatter.formatDate(date, "full");
}

export function formatDueTime(
  formatter: Formatter,
  { date, time }: { date: string; time: string },
  today: string,
): string {
  return joinDetails([formatDueDate(formatter, date, today), formatter.formatTime(time)]);
}

export function describeCounter(t: TFunction, counter: TimeCounter, digits: string): string {
  return joinDetails([digits, counter.runningSince === null && t("tools.paused")]);
}
