import type { CallSessionRequest, RecentMornings } from "@wakeline/common/protocol/callSession";

import { userSettingsAtom } from "../../../../atoms/settings";
import { withTimeout } from "../../../../core/async/withTimeout";
import { toLocalDate } from "../../../../core/time/zonedTime";
import type { Morning } from "../../../../models/Morning";
import type { WakeServices } from "../WakeServices";
import type { CallOptions } from "./Call";

const RECENT_MORNING_COUNT = 14;
const HISTORY_TIMEOUT_MS = 1_000;

async function loadRecentMornings({ logError, morningHistory }: WakeServices): Promise<Morning[]> {
  try {
    const mornings = morningHistory.listRecentMornings(RECENT_MORNING_COUNT);
    return await withTimeout(mornings, HISTORY_TIMEOUT_MS, "listRecentMornings");
  } catch (error) {
    logError("Reading the recent mornings failed", error);
    return [];
  }
}

/** `mornings` is ordered from the newest. */
function summarizeMornings(mornings: Morning[]): RecentMornings {
  const awakeMornings = mornings.filter(({ stars }) => stars.awake);
  const dates = [...new Set(mornings.map(({ date }) => date))];
  const streakEndIndex = dates.findIndex((date) =>
    awakeMornings.every((morning) => morning.date !== date),
  );

  return {
    morningCount: mornings.length,
    awakeCount: awakeMornings.length,
    gaveUpCount: mornings.filter(({ gaveUp }) => gaveUp).length,
    streakDayCount: streakEndIndex === -1 ? dates.length : streakEndIndex,
  };
}

/** Collects everything that a live call sends. Resolves null if no live call is possible. */
export async function createCallRequest(
  services: WakeServices,
  { test, signal }: CallOptions,
): Promise<CallSessionRequest | null> {
  const { clock, liveCallAccess, networkMonitor, store } = services;
  if (!liveCallAccess.isAllowed() || !(await networkMonitor.isOnline())) return null;

  const [{ installId, entitlement }, mornings] = await Promise.all([
    liveCallAccess.getCredentials(signal),
    loadRecentMornings(services),
  ]);
  return {
    ...test,
    installId,
    entitlementToken: entitlement,
    firstName: store.get(userSettingsAtom).firstName || undefined,
    localDate: toLocalDate(clock.getNowMs(), clock.getTimeZone()),
    recentMornings: summarizeMornings(mornings),
  };
}
