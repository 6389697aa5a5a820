import { z } from "zod";

import { epochMsSchema } from "./primitives";

/** The latest occurrence of an alarm or event that rang. */
export const lastRingSchema = z.object({ occurrenceId: z.string(), dueAtMs: epochMsSchema });

export type LastRing = z.infer<typeof lastRingSchema>;
