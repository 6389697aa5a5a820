import type { Receipt } from "@wakeline/common/protocol/entitlement";

import type { Services } from "../../../atoms/Services";
import type { SubscriptionOffer } from "../../../core/platform/Billing";
import { verifyReceipt } from "./entitlements";

/** Why a purchase or restore did not activate Premium. */
export type PurchaseProblem =
  "pending" | "notFound" | "unverified" | "invalidReceipt" | "receiptExpired" | "receiptRevoked";

async function redeemReceipt(
  services: Services,
  receipt: Receipt,
): Promise<PurchaseProblem | null> {
  const result = await verifyReceipt(services, receipt);
  if (result.status === "granted") return null;
  if (result.status === "unavailable" || result.code === "trialExpired") return "unverified";
  return result.code === "receiptPending" ? "pending" : result.code;
}

/** Rejects in a build without a server, where a payment could never be verified. */
export async function loadPremiumOffer({ backend, billing }: Services): Promise<SubscriptionOffer> {
  if (backend.url === null) throw new Error("Premium cannot be sold while backend.url is null");
  return billing.getOffer();
}

/** Resolves with null on success, and when the user cancels. */
export async function purchasePremium(services: Services): Promise<PurchaseProblem | null> {
  const result = await services.billing.purchase();
  if (result.status === "purchased") return redeemReceipt(services, result.receipt);
  return result.status === "pending" ? "pending" : null;
}

export async function restorePremium(services: Services): Promise<PurchaseProblem | null> {
  const receipt = await services.billing.restore();
  return receipt === null ? "notFound" : redeemReceipt(services, receipt);
}
