import { addDaysToDate, getWeekday, listDates } from "../../../core/time/localDate";
import { TRACKED_DAY_COUNT } from "../../../models/PrayerLog";

const DAYS_PER_WEEK = 7;

/** Returns the tracked dates as calendar rows. A cell outside the tracked range is null. */
export function listTrackedWeeks(today: string, orderedWeekdays: number[]): (string | null)[][] {
  const firstDate = addDaysToDate(today, 1 - TRACKED_DAY_COUNT);
  const leadingCellCount = orderedWeekdays.indexOf(getWeekday(firstDate));
  const weekCount = Math.ceil((leadingCellCount + TRACKED_DAY_COUNT) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = addDaysToDate(firstDate, weekIndex * DAYS_PER_WEEK - leadingCellCount);
    return listDates(weekStart, DAYS_PER_WEEK).map((date) =>
      date >= firstDate && date <= today ? date : null,
    );
  });
}
