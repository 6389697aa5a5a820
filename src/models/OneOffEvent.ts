import { z } from "zod";

import { labelSchema, localDateSchema, timeOfDaySchema } from "./primitives";

export const MAX_EVENT_COUNT = 100;

/** Rings once, at `date` and `time` in the time zone that the phone is in by then. */
export const oneOffEventSchema = z.object({
  id: z.string().min(1),
  label: labelSchema,
  date: localDateSchema,
  time: timeOfDaySchema,
  /** An event that has rung stays past, even if travel moves its time into the future again. */
  lastFiredOccurrenceId: z.string().nullable(),
});

export type OneOffEvent = z.infer<typeof oneOffEventSchema>;
