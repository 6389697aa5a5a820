import { z } from "zod";

export const MATH_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export const MAX_RECENT_RESULT_COUNT = 10;

export const mathSkillSchema = z.object({
  level: z.literal(MATH_LEVELS),
  /** The results since the last level change, oldest first. */
  recentResults: z.array(z.boolean()).max(MAX_RECENT_RESULT_COUNT),
});

export type MathSkill = z.infer<typeof mathSkillSchema>;

export const DEFAULT_MATH_SKILL: MathSkill = { level: 3, recentResults: [] };
