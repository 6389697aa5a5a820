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

function countAwakeStar(progress: Progress, { callerId, fallback, testType }: Morning): Progress {
  return {
    ...progress,
    awakeMorningCount: progress.awakeMorningCount + 1,
    // After a fallback, a typed sum ended the ring instead of the test.
    passedTestTypes: addDistinct(progress.passedTestTypes, fallback ? null : testType),
    callerIds: addDistinct(progress.callerIds, callerId),
  };
}

/** Adds a morning that `progress` does not include yet. */
export function countMorning(progress: Progress, morning: Morning): Progress {
  const counted = {
    ...addStars(progress, morning, countStars(morning)),
    morningCount: progress.morningCount + 1,
    streak: advanceStreak(progress.streak, morning),
    lastMorning: morning,
  };
  return morning.stars.awake ? countAwakeStar(counted, morning) : counted;
}

/** Adds the stars that `morning` has gained since `progress` counted `countedVersion` of it. */
export function recountMorning(
  progress: Progress,
  morning: Morning,
  countedVersion: Morning,
): Progress {
  const { lastMorning, streak } = progress;
  const recounted = {
    ...addStars(progress, morning, countStars(morning) - countStars(countedVersion)),
    streak: streak.lastDate === morning.date ? advanceStreak(streak, morning) : streak,
    lastMorning: lastMorning?.id === morning.id ? morning : lastMorning,
  };
  // A ring that was given up under a wrong clock rings again after the correction.
  const hasGainedAwakeStar = morning.stars.awake && !countedVersion.stars.awake;
  return hasGainedAwakeStar ? countAwakeStar(recounted, morning) : recounted;
}
