import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import type { Billing, StoreReceipt } from "../../src/core/platform/Billing";
import { DAY_MS } from "../../src/core/time/units";
import { createTestReceipt } from "../backend/testReceipts";
import { createEmitter } from "./createEmitter";

const BILLING_PERIOD_MS = 30 * DAY_MS;

export const BILLING_MODES = ["grant", "refuse", "pending", "cancel", "unavailable"] as const;

export interface FakeBilling extends Billing {
  mode: (typeof BILLING_MODES)[number];
  /** The store account's current receipt. */
  receipt: StoreReceipt | null;
  finishedReceipts: StoreReceipt[];
  /** Completes a pending purchase, or renews the subscription. */
  completePurchase(): StoreReceipt;
}

export function createFakeBilling({ clock }: Pick<AppDependencies, "clock">): FakeBilling {
  const receipts = createEmitter<StoreReceipt>();

  function assertAvailable(): void {
    if (billing.mode === "unavailable") throw new Error("The fake store is unavailable");
  }

  function issueReceipt(): StoreReceipt {
    billing.receipt = createTestReceipt({
      subscriptionId: "fake-subscription",
      expiresAtMs: clock.getNowMs() + BILLING_PERIOD_MS,
    });
    return billing.receipt;
  }

  async function getReceipt(): Promise<StoreReceipt | null> {
    assertAvailable();
    return billing.receipt;
  }

  const billing: FakeBilling = {
    mode: "grant",
    receipt: null,
    finishedReceipts: [],
    completePurchase() {
      const receipt = issueReceipt();
      receipts.emit(receipt);
      return receipt;
    },
    async getOffer() {
      assertAvailable();
      return { localizedPrice: "$4.99", billingPeriod: "P1M" };
    },
    async purchase() {
      assertAvailable();
      if (billing.mode === "refuse") throw new Error("The fake store refused the purchase");
      if (billing.mode === "pending") return { status: "pending" };
      if (billing.mode === "cancel") return { status: "cancelled" };
      return { status: "purchased", receipt: issueReceipt() };
    },
    restore: getReceipt,
    entitlement: getReceipt,
    async finishPurchase(receipt) {
      assertAvailable();
      billing.finishedReceipts.push(receipt);
    },
    addReceiptListener: receipts.addListener,
    openSubscriptionManagement: async () => assertAvailable(),
  };
  return billing;
}
