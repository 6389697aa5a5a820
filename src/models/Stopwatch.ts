import { z } from "zod";

import { timeCounterSchema } from "./TimeCounter";

export const MAX_LAP_COUNT = 1_000;

export const stopwatchSchema = timeCounterSchema.extend({
  /** The elapsed time at the end of each lap, from the first lap to the last. */
  splitsMs: z.array(z.number().min(0)).max(MAX_LAP_COUNT),
});

export type Stopwatch = z.infer<typeof stopwatchSchema>;

export const INITIAL_STOPWATCH: Stopwatch = { accumulatedMs: 0, runningSince: null, splitsMs: [] };
