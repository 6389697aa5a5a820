import type { Habit } from "../../models/Habit";
import type { ScheduledAlarm } from "../platform/Notifier";
import { splitTime } from "../time/localTime";
import { getHabitTitle } from "../tools/titles";
import type { PlanContext } from "./planContext";
import { listUpcomingDates } from "./planningWindow";
import { createLocalOccurrence, createScheduledAlarmId } from "./scheduleIds";

export function planHabits(habits: Habit[], context: PlanContext): ScheduledAlarm[] {
  const { createTexts, formatter, t, window } = context;

  return habits
    .filter(({ enabled }) => enabled)
    .map((habit) => {
      const id = createScheduledAlarmId("habit", habit.id);
      return {
        id,
        kind: "reminder",
        texts: createTexts(getHabitTitle(t, habit), formatter.formatTime(habit.time)),
        stages: [],
        occurrences: listUpcomingDates(habit, window).map((date) =>
          createLocalOccurrence(id, date, habit.time),
        ),
        weekly: { ...splitTime(habit.time), days: habit.days },
      };
    });
}
