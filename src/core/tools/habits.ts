import type { Habit } from "../../models/Habit";
import type { PlanningWindow } from "../scheduling/planningWindow";
import { compareTimes } from "../time/localTime";

export function sortHabits(habits: Habit[]): Habit[] {
  return [...habits].sort((left, right) => compareTimes(left.time, right.time));
}

/** Returns the habit that reminds first, with the date on which it does. */
export function findNextReminder(
  habits: Habit[],
  window: PlanningWindow,
): (Habit & { date: string }) | undefined {
  const enabledHabits = sortHabits(habits).filter(({ enabled }) => enabled);
  for (const { date, weekday } of window.calendarDays) {
    const habit = enabledHabits.find(
      ({ days, time }) => days.includes(weekday) && window.isUpcoming(date, time),
    );
    if (habit) return { ...habit, date };
  }
  return undefined;
}
