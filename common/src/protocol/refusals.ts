import { z } from "zod";

export const refusalCodeSchema = z.enum([
  "invalidRequest",
  /** `localDate` is not the current date anywhere on Earth, or the trial starts in the future. */
  "invalidDate",
  "invalidEntitlement",
  "entitlementExpired",
  "invalidSessionToken",
  /** The session token was used, or another call opened since it was issued. */
  "sessionConflict",
  "trialExpired",
  /** The receipt is forged or malformed, or is for another app, product or environment. */
  "invalidReceipt",
  "receiptExpired",
  "receiptRevoked",
  /** The store has not received the payment yet. */
  "receiptPending",
  "notFound",
  "quotaExceeded",
  /** The daily cap on the calls of all trials together is reached. */
  "trialCapReached",
  "rateLimited",
  "storeUnavailable",
  "serviceUnavailable",
  "internalError",
]);

export type RefusalCode = z.infer<typeof refusalCodeSchema>;

export const REFUSAL_HTTP_STATUSES: Record<RefusalCode, number> = {
  invalidRequest: 400,
  invalidDate: 400,
  invalidEntitlement: 401,
  entitlementExpired: 401,
  invalidSessionToken: 401,
  sessionConflict: 409,
  trialExpired: 403,
  invalidReceipt: 403,
  receiptExpired: 403,
  receiptRevoked: 403,
  receiptPending: 403,
  notFound: 404,
  quotaExceeded: 429,
  trialCapReached: 429,
  rateLimited: 429,
  storeUnavailable: 503,
  serviceUnavailable: 503,
  internalError: 500,
};

/** The body of every HTTP response whose status is not 200. */
export const refusalSchema = z.object({ code: refusalCodeSchema, message: z.string() });

export type Refusal = z.infer<typeof refusalSchema>;
