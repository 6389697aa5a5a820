import type { androidpublisher_v3 } from "@googleapis/androidpublisher";
import { z } from "zod";

import type { PlayStoreConfig } from "../config/loadStoreConfig";
import { RefusalError } from "../errors/RefusalError";
import { STORE_TIMEOUT_MS, type VerifyReceipt } from "./Subscription";

const clientErrorSchema = z.object({
  response: z.object({
    status: z.literal([400, 404, 410]),
    data: z.object({
      error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }),
    }),
  }),
});

/** Returns null when `error` is not Play's verdict on the purchase token. */
function findTokenRefusal(error: unknown): RefusalError | null {
  const response = clientErrorSchema.safeParse(error).data?.response;
  if (!response) return null;
  // This reason means a wrong `packageName`, which is the operator's fault.
  if (response.data.error.errors.some(({ reason }) => reason === "applicationNotFound"))
    return null;

  return response.status === 410
    ? new RefusalError("receiptExpired", "The subscription expired too long ago to be queried")
    : new RefusalError("invalidReceipt", "Google Play has no subscription for receipt");
}

function checkSubscriptionState(state: string | null | undefined): void {
  switch (state) {
    // A canceled subscription does not renew, but lasts until its expiry.
    case "SUBSCRIPTION_STATE_ACTIVE":
    case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
    case "SUBSCRIPTION_STATE_CANCELED":
      return;
    case "SUBSCRIPTION_STATE_PENDING":
      throw new RefusalError("receiptPending", "The subscription awaits its first payment");
    // Play reports a revoked subscription as expired.
    case "SUBSCRIPTION_STATE_EXPIRED":
    case "SUBSCRIPTION_STATE_PAUSED":
    case "SUBSCRIPTION_STATE_ON_HOLD":
    case "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
      throw new RefusalError("receiptExpired", `subscriptionState is ${state}`);
    default:
      throw new RefusalError("storeUnavailable", `Unknown subscriptionState ${state}`);
  }
}

export function createPlayStoreVerifier(
  { packageName, productId }: Omit<PlayStoreConfig, "serviceAccountPath">,
  publisher: androidpublisher_v3.Androidpublisher,
): VerifyReceipt {
  return async ({ token }) => {
    const { data: purchase } = await publisher.purchases.subscriptionsv2
      .get({ packageName, token }, { timeout: STORE_TIMEOUT_MS, retry: false })
      .catch((error: unknown) => {
        throw findTokenRefusal(error) ?? error;
      });

    checkSubscriptionState(purchase.subscriptionState);
    const lineItem = purchase.lineItems?.find((item) => item.productId === productId);
    if (!lineItem?.expiryTime) {
      throw new RefusalError("invalidReceipt", `receipt is not for ${productId}`);
    }
    return { subscriptionId: token, expiresAtMs: Date.parse(lineItem.expiryTime) };
  };
}
