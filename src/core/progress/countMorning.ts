import type { Morning } from "../../models/Morning";
import type { Progress, Streak } from "../../models/Progress";
import { STAR_IDS } from "../../models/stars";
import { XP_PER_STAR } from "./levels";
import { countStars } from "./morningMetrics";

/** A date extends the streak if any of its mornings has the awake star, and ends it if none has. */
function advanceStreak(streak: Streak, { date, stars }: Morning): Streak {
  const isSameDate = date === streak.lastDate;
  const previousDayCount = isSameDate ? streak.previousDayCount : streak.dayCount;
  const isAwakeDate = stars.awake || (isSameDate && streak.dayCount > 0);
  const dayCount = isAwakeDate ? previousDayCount + 1 : 0;
  return {
    lastDate: date,
    dayCount,
    previousDayCount,
    longestDayCount: Math.max(streak.longestDayCount, dayCount),
  };
}

function addDistinct<T>(values: T[], value: T | null): T[] {
  return value === null || values.includes(value) ? values : [...values, value];
}

function addStars(progress: Progress, morning: Morning, newStarCount: number): Progress {
  const becomesPerfect = newStarCount > 0 && countStars(morning) === STAR_IDS.length;
  return {
    ...progress,
    xp: progress.xp + newStarCount * XP_PER_STAR,
    perfectMorningCount: progress.perfectMorningCount + (becomesPerfect ? 1 : 0),
  };
}

/** Adds a morning that `progress` does not include yet. */
export function countMorning(progress: Progress, morning: Morning): Progress {
  const { callerId, fallback, stars, testType } = morning;
  // After a fallback, a typed sum ended the ring instead of the test.
  const isTestPassed = stars.awake && !fallback;
  return {
    ...addStars(progress, morning, countStars(morning)),
    morningCount: progress.morningCount + 1,
    awakeMorningCount: progress.awakeMorningCount + (stars.awake ? 1 : 0),
    passedTestTypes: addDistinct(progress.passedTestTypes, isTestPassed ? testType : null),
    callerIds: addDistinct(progress.callerIds, stars.awake ? callerId : null),
    streak: advanceStreak(progress.streak, morning),
    lastMorning: morning,
  };
}

/** Adds the stars that `morning` has gained since `progress` counted `countedVersion` of it. */
export function recountMorning(
  progress: Progress,
  morning: Morning,
  countedVersion: Morning,
): Progress {
  return {
    ...addStars(progress, morning, countStars(morning) - countStars(countedVersion)),
    lastMorning: progress.lastMorning?.id === morning.id ? morning : progress.lastMorning,
  };
}
