import { CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { TEST_TYPES } from "@wakeline/common/challenge/testTypes";
import { z } from "zod";

import { epochMsSchema, localDateSchema } from "./primitives";

export const morningSchema = z.object({
  id: z.string().min(1),
  alarmId: z.string(),
  date: localDateSchema,
  startedAt: epochMsSchema,
  /** `startedAt` plus the ringing time until the test was passed. Null after a give-up. */
  awakeAt: epochMsSchema.nullable(),
  gaveUp: z.boolean(),
  live: z.boolean(),
  liveSeconds: z.int().min(0),
  /** Both are null when no call took place, as in a quiet wake-up. */
  callerId: z.enum(CALLER_IDS).nullable(),
  testType: z.enum(TEST_TYPES).nullable(),
  stars: z.object({ awake: z.boolean(), quick: z.boolean(), stillUp: z.boolean() }),
  fallback: z.boolean(),
});

export type Morning = z.infer<typeof morningSchema>;
