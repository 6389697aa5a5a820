import { z } from "zod";

export const ENTITLEMENT_PATH = "/entitlement";

const MAX_RECEIPT_LENGTH = 16_384;
const MAX_ENTITLEMENT_TOKEN_LENGTH = 1_024;

export const installIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const entitlementTokenSchema = z.string().min(1).max(MAX_ENTITLEMENT_TOKEN_LENGTH);

const receiptSchema = z.object({
  store: z.enum(["apple", "google"]),
  /** StoreKit's signed transaction, or Play's purchase token. */
  token: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});

export const entitlementRequestSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("trial"),
    installId: installIdSchema,
    trialStartedAtMs: z.number().nonnegative(),
  }),
  z.object({ kind: z.literal("subscription"), installId: installIdSchema, receipt: receiptSchema }),
]);

export const entitlementKindSchema = z.enum(["trial", "subscription"]);

export const entitlementSchema = z.object({
  kind: entitlementKindSchema,
  /** Signed by the server, bound to the installId, and opaque to the app. */
  token: entitlementTokenSchema,
  /** Never later than `accessUntilMs`. */
  tokenExpiresAtMs: z.number(),
  /** The end of the trial, or the store's expiry of the subscription (`premiumUntil`). */
  accessUntilMs: z.number(),
});

export type Receipt = z.infer<typeof receiptSchema>;
export type EntitlementRequest = z.infer<typeof entitlementRequestSchema>;
export type EntitlementKind = z.infer<typeof entitlementKindSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
