import { BADGE_IDS, type BadgeId } from "../../models/artIds";
import type { Progress } from "../../models/Progress";
import { XP_PER_STAR } from "./levels";

const STREAK_TARGET = 7;

const BADGE_RULES: Record<BadgeId, { target: number; getCount: (progress: Progress) => number }> = {
  firstMorning: { target: 1, getCount: ({ morningCount }) => morningCount },
  sevenDayStreak: {
    target: STREAK_TARGET,
    getCount: ({ streak }) =>
      streak.longestDayCount >= STREAK_TARGET ? STREAK_TARGET : streak.dayCount,
  },
  thirtyStars: { target: 30, getCount: ({ xp }) => Math.floor(xp / XP_PER_STAR) },
  tenPerfectMornings: { target: 10, getCount: ({ perfectMorningCount }) => perfectMorningCount },
  allTests: { target: 5, getCount: ({ passedTestTypes }) => passedTestTypes.length },
  sixCallers: { target: 6, getCount: ({ callerIds }) => callerIds.length },
  hundredMornings: { target: 100, getCount: ({ morningCount }) => morningCount },
};

interface BadgeProgress {
  /** At most `target`. */
  count: number;
  target: number;
  isEarned: boolean;
}

export function getBadgeProgress(badgeId: BadgeId, progress: Progress): BadgeProgress {
  const { target, getCount } = BADGE_RULES[badgeId];
  const count = Math.min(getCount(progress), target);
  return { count, target, isEarned: count === target };
}

export function listEarnedBadges(progress: Progress): BadgeId[] {
  return BADGE_IDS.filter((badgeId) => getBadgeProgress(badgeId, progress).isEarned);
}
