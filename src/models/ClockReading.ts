import { z } from "zod";

import { epochMsSchema } from "./primitives";

/** One instant on both the wall clock and the monotonic clock. */
export const clockReadingSchema = z.object({
  epochMs: epochMsSchema,
  bootId: z.string(),
  monotonicMs: z.number(),
});

export type ClockReading = z.infer<typeof clockReadingSchema>;
