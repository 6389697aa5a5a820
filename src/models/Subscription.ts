import { entitlementRequestSchema } from "@wakeline/common/protocol/entitlement";
import { z } from "zod";

import { epochMsSchema } from "./primitives";

export const subscriptionSchema = z.object({
  receipt: entitlementRequestSchema.options[1].shape.receipt,
  /** The store's expiry. Null until the server has verified a receipt. */
  premiumUntil: epochMsSchema.nullable(),
  /** Whether the server granted `receipt` and the store was told so. */
  isFinished: z.boolean(),
});

export type Subscription = z.infer<typeof subscriptionSchema>;
