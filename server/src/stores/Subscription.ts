import type { Receipt } from "@wakeline/common/protocol/entitlement";

export interface Subscription {
  /** The same for every renewal and every install. */
  subscriptionId: string;
  /** Includes a billing grace period. It may be in the past. */
  expiresAtMs: number;
}

/**
 * Returns the current state of the subscription behind `receipt`. It rejects with a `RefusalError`
 * when the store denies the receipt, and with any other error when the store gives no verdict.
 */
export type VerifyReceipt = (receipt: Receipt) => Promise<Subscription>;

export const STORE_TIMEOUT_MS = 8_000;
