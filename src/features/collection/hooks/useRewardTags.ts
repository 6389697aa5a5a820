import { findLock } from "../../../core/progress/rewardAccess";
import type { Reward } from "../../../models/Reward";
import { useEquipment } from "./useEquipment";
import { useRewardAccess } from "./useRewardAccess";

export type RewardTag = "equipped" | "unlocked" | "locked" | "premium";

/** A reward that lacks only Premium is owned, so it is tagged neither locked nor unlocked. */
export function useRewardTags(reward: Reward): RewardTag[] {
  const lock = findLock(reward.id, useRewardAccess());
  const isEquipped = Object.values(useEquipment()).some((itemId) => itemId === reward.id);

  const tags: RewardTag[] = [];
  if (lock === null) tags.push(isEquipped ? "equipped" : "unlocked");
  if (lock?.reason === "level") tags.push("locked");
  if (reward.premium) tags.push("premium");
  return tags;
}
