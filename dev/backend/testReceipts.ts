import type { StoreReceipt } from "../../src/core/platform/Billing";

export interface TestSubscription {
  subscriptionId: string;
  expiresAtMs: number;
}

const TOKEN_PATTERN = /^test-receipt:(\d+):(.+)$/;

/** Only the backends under dev/ accept this receipt. */
export function createTestReceipt({ subscriptionId, expiresAtMs }: TestSubscription): StoreReceipt {
  return { store: "google", token: `test-receipt:${Math.round(expiresAtMs)}:${subscriptionId}` };
}

/** Returns null when `receipt` did not come from `createTestReceipt`. */
export function parseTestReceipt(receipt: StoreReceipt): TestSubscription | null {
  const [, expiresAtMs, subscriptionId] = TOKEN_PATTERN.exec(receipt.token) ?? [];
  return subscriptionId ? { subscriptionId, expiresAtMs: Number(expiresAtMs) } : null;
}
