import { z } from "zod";

import { labelSchema } from "./primitives";
import { timeCounterSchema } from "./TimeCounter";

export const MAX_TIMER_COUNT = 20;

export const timerSchema = timeCounterSchema.extend({
  id: z.string().min(1),
  label: labelSchema,
  /** The duration that the user set, to which a reset returns. */
  durationMs: z.int().positive(),
  /** The elapsed time at which the timer rings. It includes added minutes. */
  targetMs: z.int().positive(),
  /** Changes whenever the user moves the deadline, because an occurrence id fires only once. */
  deadlineId: z.string(),
});

export type Timer = z.infer<typeof timerSchema>;
export type TimerSetup = Pick<Timer, "label" | "durationMs">;
