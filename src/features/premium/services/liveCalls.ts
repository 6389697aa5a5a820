import { CALL_OPEN_TIMEOUT_MS, MAX_DAILY_CALL_COUNT } from "@wakeline/common/protocol/limits";

import { entitlementAtom, liveQuotaAtom, subscriptionAtom } from "../../../atoms/premium";
import type { Services } from "../../../atoms/Services";
import { userSettingsAtom } from "../../../atoms/settings";
import { toLocalDate } from "../../../core/time/zonedTime";
import { countUsedCalls, type LiveQuota } from "../../../models/LiveQuota";
import { renewEntitlement } from "./entitlements";
import { getAccess, getInstallation } from "./getAccess";

function getTodayQuota({ clock, store }: Services): LiveQuota {
  const date = toLocalDate(clock.getNowMs(), clock.getTimeZone());
  return { date, callsUsed: countUsedCalls(store.get(liveQuotaAtom), date) };
}

/** A stored receipt counts even after `premiumUntil`, because the subscription may have renewed. */
export function isLiveCallAllowed(services: Services): boolean {
  const { backend, store } = services;
  if (backend.url === null || store.get(userSettingsAtom).keepCallsOffline) return false;
  return (
    getTodayQuota(services).callsUsed < MAX_DAILY_CALL_COUNT &&
    (getAccess(services).hasPremium || store.get(subscriptionAtom) !== null)
  );
}

function findValidToken({ clock, store }: Services): string | undefined {
  const entitlement = store.get(entitlementAtom);
  const isValid =
    entitlement !== null && entitlement.tokenExpiresAtMs > clock.getNowMs() + CALL_OPEN_TIMEOUT_MS;
  return isValid ? entitlement.token : undefined;
}

/** Renews an expired entitlement once, and rejects if there is still no valid one. */
export async function getCallCredentials(
  services: Services,
): Promise<{ installId: string; entitlementToken: string }> {
  if (findValidToken(services) === undefined) {
    await renewEntitlement(services, services.store.get(subscriptionAtom)?.receipt);
  }
  const entitlementToken = findValidToken(services);
  if (entitlementToken === undefined) throw new Error("The server granted no entitlement");
  return { installId: getInstallation(services).installId, entitlementToken };
}

/** `serverCallCount` includes this call, and those of the subscription's other installs. */
export function recordLiveCall(services: Services, serverCallCount: number): Promise<void> {
  const quota = getTodayQuota(services);
  const callsUsed = Math.max(quota.callsUsed + 1, serverCallCount);
  return liveQuotaAtom.update(services, () => ({ ...quota, callsUsed }));
}
