import { z } from "zod";

import { EVERY_DAY, labelSchema, timeOfDaySchema, weekdaysSchema } from "./primitives";

export const MAX_HABIT_COUNT = 30;

export const habitSchema = z.object({
  id: z.string().min(1),
  label: labelSchema,
  time: timeOfDaySchema,
  days: weekdaysSchema.min(1),
  enabled: z.boolean(),
});

export type Habit = z.infer<typeof habitSchema>;

export function createDefaultHabit(id: string): Habit {
  return { id, label: "", time: "09:00", days: EVERY_DAY, enabled: true };
}
