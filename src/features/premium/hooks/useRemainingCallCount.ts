import { MAX_DAILY_CALL_COUNT } from "@wakeline/common/protocol/limits";
import { useAtomValue } from "jotai";

import { liveQuotaAtom } from "../../../atoms/premium";
import { timeZoneAtom } from "../../../atoms/system";
import { MINUTE_MS } from "../../../core/time/units";
import { toLocalDate } from "../../../core/time/zonedTime";
import { useNowMs } from "../../../hooks/useNowMs";
import { countUsedCalls } from "../../../models/LiveQuota";

export function useRemainingCallCount(): number {
  const today = toLocalDate(useNowMs(MINUTE_MS), useAtomValue(timeZoneAtom));
  return Math.max(0, MAX_DAILY_CALL_COUNT - countUsedCalls(useAtomValue(liveQuotaAtom), today));
}
