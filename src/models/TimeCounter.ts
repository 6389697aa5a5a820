import { z } from "zod";

import { clockReadingSchema } from "./ClockReading";

/** Elapsed time that can be paused. Timers and the stopwatch extend it. */
export const timeCounterSchema = z.object({
  /** The time counted before `runningSince`. */
  accumulatedMs: z.number().min(0),
  /** Null while the counter is not running. */
  runningSince: clockReadingSchema.nullable(),
});

export type TimeCounter = z.infer<typeof timeCounterSchema>;
