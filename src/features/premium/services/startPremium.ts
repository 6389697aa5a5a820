import type { Receipt } from "@wakeline/common/protocol/entitlement";

import { subscriptionAtom } from "../../../atoms/premium";
import type { Services } from "../../../atoms/Services";
import { isOnboardedAtom } from "../../../atoms/settings";
import { withTimeout } from "../../../core/async/withTimeout";
import { combineSubscriptions, type Unsubscribe } from "../../../core/platform/events";
import { renewEntitlement } from "./entitlements";

const STORE_TIMEOUT_MS = 10_000;
const UNFINISHED_PURCHASE_RETRY_MS = 60_000;

/** Prefers the store's receipt, which includes a purchase that completed while the app was closed. */
async function findReceipt({ billing, logError, store }: Services): Promise<Receipt | undefined> {
  try {
    const receipt = await withTimeout(
      billing.entitlement(),
      STORE_TIMEOUT_MS,
      "billing.entitlement",
    );
    if (receipt !== null) return receipt;
  } catch (error) {
    logError("Reading the store's receipt failed", error);
  }
  return store.get(subscriptionAtom)?.receipt;
}

/** Renews the entitlement whenever the app opens, and retries a purchase until it is finished. */
export function startPremium(services: Services): Unsubscribe {
  const { billing, lifecycle, logError, store } = services;

  async function refreshAccess(receipt?: Receipt): Promise<void> {
    if (!store.get(isOnboardedAtom)) return;
    try {
      await renewEntitlement(services, receipt ?? (await findReceipt(services)));
    } catch (error) {
      logError("Refreshing the entitlement failed", error);
    }
  }

  const retryTimer = setInterval(() => {
    if (store.get(subscriptionAtom)?.isFinished === false) void refreshAccess();
  }, UNFINISHED_PURCHASE_RETRY_MS);

  const subscriptions = [
    () => clearInterval(retryTimer),
    billing.addReceiptListener(refreshAccess),
    lifecycle.addForegroundListener((isForeground) => isForeground && refreshAccess()),
    store.sub(isOnboardedAtom, refreshAccess),
  ];
  void refreshAccess();
  return combineSubscriptions(subscriptions);
}
