import { CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { TEST_TYPES } from "@wakeline/common/challenge/testTypes";
import { z } from "zod";

import { ANIMATED_BACKGROUND_IDS, BADGE_IDS, CLOCK_TIERS, FRAME_IDS } from "./artIds";
import { morningSchema } from "./Morning";
import { localDateSchema } from "./primitives";
import { TITLE_IDS } from "./Reward";

const countSchema = z.int().min(0);

const streakSchema = z.object({
  lastDate: localDateSchema.nullable(),
  dayCount: countSchema,
  /** `dayCount` before `lastDate`. A pass after a give-up on the same date continues from it. */
  previousDayCount: countSchema,
  longestDayCount: countSchema,
});

const equipmentSchema = z.object({
  title: z.enum(TITLE_IDS).nullable(),
  frame: z.enum(FRAME_IDS).nullable(),
  background: z.enum(ANIMATED_BACKGROUND_IDS).nullable(),
});

const achievementsSchema = z.object({
  xp: countSchema,
  badgeIds: z.array(z.enum(BADGE_IDS)),
  clockTier: z.enum(CLOCK_TIERS),
});

/** The level, badges and clock tier derive from totals that never decrease, so none is revoked. */
export const progressSchema = z.object({
  xp: countSchema,
  morningCount: countSchema,
  awakeMorningCount: countSchema,
  perfectMorningCount: countSchema,
  passedTestTypes: z.array(z.enum(TEST_TYPES)),
  /** The callers of the mornings that have the awake star. */
  callerIds: z.array(z.enum(CALLER_IDS)),
  streak: streakSchema,
  /** The user's choice, which is kept while a Premium reward is unusable. */
  equipped: equipmentSchema,
  /** The achievements at the last Morning Result that the user confirmed. */
  acknowledged: achievementsSchema,
  lastMorning: morningSchema.nullable(),
  /** A morning that the totals include, but that the history may not hold yet. */
  unarchivedMorning: morningSchema.nullable(),
});

export type Streak = z.infer<typeof streakSchema>;
export type Equipment = z.infer<typeof equipmentSchema>;
export type Achievements = z.infer<typeof achievementsSchema>;
export type Progress = z.infer<typeof progressSchema>;

export const INITIAL_PROGRESS: Progress = {
  xp: 0,
  morningCount: 0,
  awakeMorningCount: 0,
  perfectMorningCount: 0,
  passedTestTypes: [],
  callerIds: [],
  streak: { lastDate: null, dayCount: 0, previousDayCount: 0, longestDayCount: 0 },
  equipped: { title: "newRiser", frame: null, background: null },
  acknowledged: { xp: 0, badgeIds: [], clockTier: "wood" },
  lastMorning: null,
  unarchivedMorning: null,
};
