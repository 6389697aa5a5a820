import { normalizeDigits } from "@wakeline/common/text/normalizeDigits";

import { joinTime, splitTime } from "./localTime";

/** A time as it is typed. `period` is null on a 24-hour clock. */
export interface TimeDraft {
  hourText: string;
  minuteText: string;
  period: "am" | "pm" | null;
}

interface FieldRange {
  field: "hour" | "minute";
  min: number;
  max: number;
}

const HOUR_RANGE_24: FieldRange = { field: "hour", min: 0, max: 23 };
const HOUR_RANGE_12: FieldRange = { field: "hour", min: 1, max: 12 };
const MINUTE_RANGE: FieldRange = { field: "minute", min: 0, max: 59 };

type TimeDraftResult =
  { time: string; violatedRange: null } | { time: null; violatedRange: FieldRange };

export function createTimeDraft(
  time: string,
  { uses24HourClock }: { uses24HourClock: boolean },
): TimeDraft {
  const minuteText = time.slice(3);
  if (uses24HourClock) return { hourText: time.slice(0, 2), minuteText, period: null };

  const { hour } = splitTime(time);
  return { hourText: String(hour % 12 || 12), minuteText, period: hour < 12 ? "am" : "pm" };
}

function parseField(text: string, { min, max }: FieldRange): number | null {
  const digits = normalizeDigits(text).trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}

export function parseTimeDraft({ hourText, minuteText, period }: TimeDraft): TimeDraftResult {
  const hourRange = period === null ? HOUR_RANGE_24 : HOUR_RANGE_12;
  const hour = parseField(hourText, hourRange);
  if (hour === null) return { time: null, violatedRange: hourRange };

  const minute = parseField(minuteText, MINUTE_RANGE);
  if (minute === null) return { time: null, violatedRange: MINUTE_RANGE };

  if (period === null) return { time: joinTime(hour, minute), violatedRange: null };
  return { time: joinTime((hour % 12) + (period === "pm" ? 12 : 0), minute), violatedRange: null };
}
