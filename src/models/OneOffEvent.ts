import { z } from "zod";

import { lastRingSchema } from "./LastRing";
import { labelSchema, localDateSchema, timeOfDaySchema } from "./primitives";

export const MAX_EVENT_COUNT = 100;

/** Rings once, at `date` and `time` in the time zone that the phone is in by then. */
export const oneOffEventSchema = z.object({
  id: z.string().min(1),
  label: labelSchema,
  date: localDateSchema,
  time: timeOfDaySchema,
  lastRing: lastRingSchema.nullable(),
});

export type OneOffEvent = z.infer<typeof oneOffEventSchema>;
