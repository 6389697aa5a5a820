import type { PieceId, SceneId } from "../../models/artIds";
import type { Equipment } from "../../models/Progress";
import type { Reward } from "../../models/Reward";
import { REWARDS } from "./rewards";

export const DEFAULT_SCENE_ID: SceneId = "mountainLake";

export interface RewardAccess {
  level: number;
  hasPremium: boolean;
  hasPrayerConfig: boolean;
}

export type Lock = { reason: "level"; level: number } | { reason: "premium" | "prayer" };

/** Returns why a reward or scene cannot be used, or null if it can. */
export function findLock(itemId: Reward["id"], access: RewardAccess): Lock | null {
  if (itemId === "dawnMosque") return access.hasPrayerConfig ? null : { reason: "prayer" };

  const reward = REWARDS.find(({ id }) => id === itemId);
  if (reward === undefined) return null;
  if (access.level < reward.level) return { reason: "level", level: reward.level };
  return reward.premium && !access.hasPremium ? { reason: "premium" } : null;
}

export function getUsableScene(sceneId: SceneId, access: RewardAccess): SceneId {
  return findLock(sceneId, access) ? DEFAULT_SCENE_ID : sceneId;
}

export function getUsableEquipment(
  { title, frame, background }: Equipment,
  access: RewardAccess,
): Equipment {
  function omitLocked<Id extends Reward["id"]>(itemId: Id | null): Id | null {
    return itemId === null || findLock(itemId, access) ? null : itemId;
  }

  return { title: omitLocked(title), frame: omitLocked(frame), background: omitLocked(background) };
}

export function listUsablePieces(access: RewardAccess): PieceId[] {
  return REWARDS.flatMap(({ type, id }) => (type === "piece" && !findLock(id, access) ? id : []));
}
