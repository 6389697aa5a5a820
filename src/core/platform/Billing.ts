import type { Unsubscribe } from "./events";

export interface StoreReceipt {
  store: "apple" | "google";
  /** StoreKit's signed transaction, or Play's purchase token. */
  token: string;
}

export interface SubscriptionOffer {
  localizedPrice: string;
  /** An ISO 8601 duration, such as P1M. */
  billingPeriod: string;
}

/** A subscription that is already owned is reported as `purchased`, with its receipt. */
export type PurchaseResult =
  { status: "purchased"; receipt: StoreReceipt } | { status: "pending" } | { status: "cancelled" };

/** Sells the one Premium subscription. Each method rejects when the store refuses or is down. */
export interface Billing {
  getOffer(): Promise<SubscriptionOffer>;
  purchase(): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask for credentials. */
  restore(): Promise<StoreReceipt | null>;
  /** Returns the store's current receipt without any prompt. */
  entitlement(): Promise<StoreReceipt | null>;
  /** Finishes (iOS) or acknowledges (Android) a purchase that the server granted. Idempotent. */
  finishPurchase(receipt: StoreReceipt): Promise<void>;
  /** Reports renewals, and pending purchases that complete. */
  addReceiptListener(listener: (receipt: StoreReceipt) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
