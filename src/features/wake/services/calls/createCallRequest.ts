import type { CallSessionRequest, RecentMornings } from "@wakeline/common/protocol/callSession";

import { progressAtom } from "../../../../atoms/progress";
import { userSettingsAtom } from "../../../../atoms/settings";
import { withTimeout } from "../../../../core/async/withTimeout";
import { toLocalDate } from "../../../../core/time/zonedTime";
import type { Morning } from "../../../../models/Morning";
import type { Streak } from "../../../../models/Progress";
import type { CallTest } from "../../../../models/WakeRecord";
import type { WakeServices } from "../WakeServices";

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

function summarizeMornings(mornings: Morning[], streak: Streak): RecentMornings {
  return {
    morningCount: mornings.length,
    awakeCount: mornings.filter(({ stars }) => stars.awake).length,
    gaveUpCount: mornings.filter(({ gaveUp }) => gaveUp).length,
    streakDayCount: streak.dayCount,
  };
}

/** Collects everything that a live call sends. Resolves null if no live call is possible. */
export async function createCallRequest(
  services: WakeServices,
  test: CallTest,
): Promise<CallSessionRequest | null> {
  const { clock, liveCallAccess, networkMonitor, store } = services;
  if (!liveCallAccess.isAllowed() || !(await networkMonitor.isOnline())) return null;

  const [credentials, mornings] = await Promise.all([
    liveCallAccess.getCredentials(),
    loadRecentMornings(services),
  ]);
  return {
    ...test,
    ...credentials,
    firstName: store.get(userSettingsAtom).firstName || undefined,
    localDate: toLocalDate(clock.getNowMs(), clock.getTimeZone()),
    recentMornings: summarizeMornings(mornings, store.get(progressAtom).streak),
  };
}
