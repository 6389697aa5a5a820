import type { Receipt } from "@wakeline/common/protocol/entitlement";

import { entitlementAtom, subscriptionAtom } from "../../../atoms/premium";
import type { Services } from "../../../atoms/Services";
import { userSettingsAtom } from "../../../atoms/settings";
import { type EntitlementResult, requestEntitlement } from "../../../core/api/requestEntitlement";
import { getAccess, getInstallation } from "./getAccess";

/** A failure leaves `isFinished` false, so that `startPremium` verifies the receipt again. */
async function finishPurchase(services: Services, receipt: Receipt): Promise<void> {
  try {
    await services.billing.finishPurchase(receipt);
    await subscriptionAtom.update(services, (stored) =>
      stored?.receipt.token === receipt.token ? { ...stored, isFinished: true } : stored,
    );
  } catch (error) {
    services.logError("Finishing the purchase failed", error);
  }
}

/** Sends `receipt` to the server. Only the server's denial removes Premium; an outage never does. */
export async function verifyReceipt(
  services: Services,
  receipt: Receipt,
): Promise<EntitlementResult> {
  const { installId } = getInstallation(services);
  await subscriptionAtom.update(services, (stored) =>
    stored?.receipt.token === receipt.token
      ? stored
      : { receipt, premiumUntil: stored?.premiumUntil ?? null, isFinished: false },
  );

  const result = await requestEntitlement(services.backend, {
    kind: "subscription",
    installId,
    receipt,
  });
  const stored = services.store.get(subscriptionAtom);
  if (stored === null || result.status === "unavailable") return result;

  const entitlement = result.status === "granted" ? result.entitlement : null;
  if (stored.receipt.token !== receipt.token) {
    // A newer receipt decides the subscription, but a ringing call is waiting for this token.
    if (entitlement) await entitlementAtom.update(services, () => entitlement);
    return result;
  }
  await Promise.all([
    subscriptionAtom.update(
      services,
      () => entitlement && { ...stored, premiumUntil: entitlement.accessUntilMs },
    ),
    entitlementAtom.update(services, () => entitlement),
  ]);
  if (entitlement) void finishPurchase(services, receipt);
  return result;
}

/** Renews the entitlement from `receipt` if the server grants it, or else from the trial. */
export async function renewEntitlement(
  services: Services,
  receipt: Receipt | undefined,
): Promise<void> {
  if (receipt && (await verifyReceipt(services, receipt)).status === "granted") return;
  if (getAccess(services).trialDaysLeft === 0) return;
  if (services.store.get(userSettingsAtom).keepCallsOffline) return;

  const { installId, trialStartedAt } = getInstallation(services);
  const result = await requestEntitlement(services.backend, {
    kind: "trial",
    installId,
    trialStartedAtMs: trialStartedAt,
  });
  if (result.status === "granted") await entitlementAtom.update(services, () => result.entitlement);
}
