import type { TFunction } from "i18next";

import type { Lock } from "../../../core/progress/rewardAccess";
import type { Reward } from "../../../models/Reward";

export function getItemName(t: TFunction, itemId: Reward["id"]): string {
  return t(`rewards.names.${itemId}`);
}

export function describeLock(t: TFunction, lock: Lock): string {
  return lock.reason === "level"
    ? t("rewards.locks.level", { level: lock.level })
    : t(`rewards.locks.${lock.reason}`);
}
