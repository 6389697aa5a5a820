import { z } from "zod";

import { CALLER_IDS } from "../callers/callerIds";
import { testProgressSchema } from "../challenge/TestProgress";
import { localeTagSchema } from "../locales/locales";
import { entitlementTokenSchema, installIdSchema } from "./entitlement";
import { MAX_FIRST_NAME_LENGTH } from "./limits";

export const CALL_SESSION_PATH = "/call/session";
export const CALL_SOCKET_PATH = "/call/socket";

const morningCountSchema = z.int().min(0).max(100_000);

const recentMorningsSchema = z.object({
  /** The number of recent mornings that `awakeCount` and `gaveUpCount` cover. */
  morningCount: morningCountSchema,
  awakeCount: morningCountSchema,
  gaveUpCount: morningCountSchema,
  streakDayCount: morningCountSchema,
});

/** What the server knows about a call. It travels in the session token and is never stored. */
export const callContextSchema = z.object({
  callerId: z.enum(CALLER_IDS),
  locale: localeTagSchema,
  firstName: z.string().trim().max(MAX_FIRST_NAME_LENGTH).optional(),
  recentMornings: recentMorningsSchema,
  /** The test that the app generated. */
  progress: testProgressSchema,
});

export const callSessionRequestSchema = callContextSchema.extend({
  installId: installIdSchema,
  entitlementToken: entitlementTokenSchema,
  /** The phone's date as YYYY-MM-DD, which selects the daily counter. */
  localDate: z.iso.date(),
});

export const callSessionSchema = z.object({
  /** Short-lived, encrypted and usable once. It goes in the `authenticate` message. */
  sessionToken: z.string(),
  socketUrl: z.string().regex(/^wss?:\/\//),
});

export type RecentMornings = z.infer<typeof recentMorningsSchema>;
export type CallContext = z.infer<typeof callContextSchema>;
export type CallSessionRequest = z.infer<typeof callSessionRequestSchema>;
export type CallSession = z.infer<typeof callSessionSchema>;
