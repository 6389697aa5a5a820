import { useAtomValue } from "jotai";

import { prayerConfigAtom } from "../../../atoms/prayer";
import { levelAtom } from "../../../atoms/progress";
import type { RewardAccess } from "../../../core/progress/rewardAccess";
import { useAccess } from "../../premium";

export function useRewardAccess(): RewardAccess {
  return {
    level: useAtomValue(levelAtom),
    hasPremium: useAccess().hasPremium,
    hasPrayerConfig: useAtomValue(prayerConfigAtom) !== null,
  };
}
