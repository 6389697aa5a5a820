import type { BadgeId, ClockTier } from "../../models/artIds";
import type { Achievements, Progress } from "../../models/Progress";
import type { Reward } from "../../models/Reward";
import { listEarnedBadges } from "./badges";
import { getClockTier } from "./clockTiers";
import { getLevel } from "./levels";
import { REWARDS } from "./rewards";

export interface Unlocks {
  rewards: Reward[];
  badgeIds: BadgeId[];
  clockTier: ClockTier | null;
}

function getAchievements(progress: Progress): Achievements {
  return {
    xp: progress.xp,
    badgeIds: listEarnedBadges(progress),
    clockTier: getClockTier(progress.awakeMorningCount),
  };
}

/** Returns what was unlocked since the last acknowledgement, so an unseen result loses nothing. */
export function getNewUnlocks(progress: Progress): Unlocks {
  const { acknowledged } = progress;
  const { xp, badgeIds, clockTier } = getAchievements(progress);
  return {
    rewards: REWARDS.slice(getLevel(acknowledged.xp), getLevel(xp)),
    badgeIds: badgeIds.filter((badgeId) => !acknowledged.badgeIds.includes(badgeId)),
    clockTier: clockTier === acknowledged.clockTier ? null : clockTier,
  };
}

export function hasUnlocks({ rewards, badgeIds, clockTier }: Unlocks): boolean {
  return rewards.length > 0 || badgeIds.length > 0 || clockTier !== null;
}

export function acknowledgeUnlocks(progress: Progress): Progress {
  return { ...progress, acknowledged: getAchievements(progress) };
}
