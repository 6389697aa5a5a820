import { toEpochMs } from "../time/zonedTime";
import { createPlanningWindow, listUpcomingDates, type WeeklyRule } from "./planningWindow";

const SEARCHED_DAY_COUNT = 8;

/** Returns the first instant of `rule` that is later than `afterMs`, in epoch milliseconds. */
export function findNextOccurrence(rule: WeeklyRule, afterMs: number, timeZone: string): number {
  const [date] = listUpcomingDates(
    rule,
    createPlanningWindow(afterMs, timeZone, SEARCHED_DAY_COUNT),
  );
  if (date === undefined) {
    throw new RangeError(`rule.days must hold weekdays from 0 to 6, received ${rule.days}`);
  }
  return toEpochMs(date, rule.time, timeZone);
}
