import type { TFunction } from "i18next";

import { addDaysToDate } from "../time/localDate";
import { createTimeDraft } from "../time/timeDraft";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../time/units";
import type { DigitLocalizer } from "./digits";

const DATE_STYLES = {
  weekdayNarrow: { weekday: "narrow" },
  weekdayShort: { weekday: "short" },
  weekdayLong: { weekday: "long" },
  dayMonth: { day: "numeric", month: "short" },
  weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
  monthYear: { month: "long", year: "numeric" },
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY = "2023-01-01";

interface FormatterOptions {
  t: TFunction;
  locale: string;
  localizeDigits: DigitLocalizer;
  uses24HourClock: boolean;
  firstWeekday: number;
}

/** A `time` is HH:mm, a `date` is YYYY-MM-DD, and weekday 0 is Sunday. */
export interface Formatter {
  localizeDigits: DigitLocalizer;
  /** The seven weekdays, from the phone's first day of the week. */
  orderedWeekdays: number[];
  formatTime(time: string): string;
  /** `period` is null on a 24-hour clock. */
  formatTimeParts(time: string): { digits: string; period: string | null };
  formatDate(date: string, style: DateStyle): string;
  /** "Today", "Tomorrow", a weekday within a week of `today`, or else the date. */
  formatRelativeDate(date: string, today: string): string;
  formatWeekday(weekday: number, style: "weekdayNarrow" | "weekdayShort" | "weekdayLong"): string;
  formatRepeatDays(days: number[]): string;
  /** "7 h 20 min": the two largest units, rounded up to `precisionMs` (by default a minute). */
  formatDuration(durationMs: number, precisionMs?: number): string;
  /** "4:05" or "1:04:05", rounded down. */
  formatElapsed(durationMs: number): string;
}

function splitDuration(
  durationMs: number,
): Record<"days" | "hours" | "minutes" | "seconds", number> {
  return {
    days: Math.floor(durationMs / DAY_MS),
    hours: Math.floor((durationMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { t, locale, localizeDigits, uses24HourClock, firstWeekday } = options;
  const orderedWeekdays = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  const formatter: Formatter = {
    localizeDigits,
    orderedWeekdays,
    formatTimeParts(time) {
      const { hourText, minuteText, period } = createTimeDraft(time, { uses24HourClock });
      return {
        digits: localizeDigits(`${hourText}:${minuteText}`),
        period: period && t(`time.${period}`),
      };
    },
    formatTime(time) {
      const { digits, period } = formatter.formatTimeParts(time);
      return period === null ? digits : t("time.withPeriod", { time: digits, period });
    },
    formatDate(date, style) {
      dateFormats[style] ??= new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, {
        ...DATE_STYLES[style],
        timeZone: "UTC",
      });
      return localizeDigits(dateFormats[style].format(new Date(date)));
    },
    formatRelativeDate(date, today) {
      if (date === today) return t("time.today");
      if (date === addDaysToDate(today, 1)) return t("time.tomorrow");
      const isWithinWeek = date > today && date < addDaysToDate(today, 7);
      return formatter.formatDate(date, isWithinWeek ? "weekdayLong" : "weekdayDayMonth");
    },
    formatWeekday: (weekday, style) =>
      formatter.formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), style),
    formatRepeatDays(days) {
      if (days.length === 0) return t("time.once");
      if (days.length === 7) return t("time.everyDay");
      return orderedWeekdays
        .filter((weekday) => days.includes(weekday))
        .map((weekday) => formatter.formatWeekday(weekday, "weekdayShort"))
        .join(", ");
    },
    formatDuration(durationMs, precisionMs = MINUTE_MS) {
      const values = splitDuration(Math.max(1, Math.ceil(durationMs / precisionMs)) * precisionMs);
      const units = ["days", "hours", "minutes", "seconds"] as const;
      const largestIndex = units.findIndex((unit) => values[unit] > 0);
      return units
        .slice(largestIndex, largestIndex + 2)
        .filter((unit) => values[unit] > 0)
        .map((unit) => t(`time.${unit}`, { value: values[unit] }))
        .join(" ");
    },
    formatElapsed(durationMs) {
      const { days, hours, minutes, seconds } = splitDuration(Math.max(0, durationMs));
      const totalHours = days * 24 + hours;
      const [first, ...rest] = totalHours > 0 ? [totalHours, minutes, seconds] : [minutes, seconds];
      return localizeDigits(
        [first, ...rest.map((value) => String(value).padStart(2, "0"))].join(":"),
      );
    },
  };
  return formatter;
}
