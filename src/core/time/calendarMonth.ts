// A month is a YYYY-MM string.
import { endOfMonth, parseDate } from "@internationalized/date";

import { getWeekday, listDates } from "./localDate";

const DAYS_PER_WEEK = 7;

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return getMonthOfDate(parseDate(`${month}-01`).add({ months: monthCount }).toString());
}

export function listMonthDates(month: string): string[] {
  const firstDate = `${month}-01`;
  return listDates(firstDate, endOfMonth(parseDate(firstDate)).day);
}

/** Arranges consecutive `dates` as calendar rows. A cell before or after them is null. */
export function groupDatesByWeek(dates: string[], orderedWeekdays: number[]): (string | null)[][] {
  const [firstDate] = dates;
  if (firstDate === undefined) return [];
  const leadingCellCount = orderedWeekdays.indexOf(getWeekday(firstDate));
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const firstIndex = weekIndex * DAYS_PER_WEEK - leadingCellCount;
    return orderedWeekdays.map((_, columnIndex) => dates[firstIndex + columnIndex] ?? null);
  });
}
