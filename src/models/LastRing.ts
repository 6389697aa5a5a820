import { z } from "zod";

import { epochMsSchema } from "./primitives";

/** The latest occurrence of an alarm or event that rang. */
export const lastRingSchema = z.object({
  occurrenceId: z.string(),
  dueAtMs: epochMsSchema,
  /** The occurrence has moved into the future, and the user has asked for it to ring again. */
  isRepeatRequested: z.boolean().optional(),
});

export type LastRing = z.infer<typeof lastRingSchema>;
