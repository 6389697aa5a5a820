import { TRIAL_DAY_COUNT, TRIAL_DURATION_MS } from "@wakeline/common/protocol/limits";

import type { Installation } from "../../models/Installation";
import type { Subscription } from "../../models/Subscription";
import { DAY_MS } from "../time/units";

export interface Access {
  /** True during the trial too. */
  hasPremium: boolean;
  isSubscribed: boolean;
  trialDaysLeft: number;
}

export function computeAccess(
  installation: Installation | null,
  subscription: Subscription | null,
  nowMs: number,
): Access {
  const trialRemainingMs = installation
    ? installation.trialStartedAt + TRIAL_DURATION_MS - nowMs
    : 0;
  const trialDaysLeft = Math.min(
    TRIAL_DAY_COUNT,
    Math.max(0, Math.ceil(trialRemainingMs / DAY_MS)),
  );
  const isSubscribed = (subscription?.premiumUntil ?? 0) > nowMs;
  return { hasPremium: isSubscribed || trialDaysLeft > 0, isSubscribed, trialDaysLeft };
}
