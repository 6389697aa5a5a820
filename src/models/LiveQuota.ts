import { z } from "zod";

import { localDateSchema } from "./primitives";

export const liveQuotaSchema = z.object({ date: localDateSchema, callsUsed: z.int().min(0) });

export type LiveQuota = z.infer<typeof liveQuotaSchema>;

/** The count restarts at local midnight. */
export function countUsedCalls(quota: LiveQuota | null, today: string): number {
  return quota?.date === today ? quota.callsUsed : 0;
}
