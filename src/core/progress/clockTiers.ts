import { CLOCK_TIERS, type ClockTier } from "../../models/artIds";

/** The number of mornings with the awake star at which each tier starts. */
export const TIER_THRESHOLDS: Record<ClockTier, number> = {
  wood: 0,
  bronze: 7,
  silver: 30,
  gold: 90,
  diamond: 180,
};

export function getClockTier(awakeMorningCount: number): ClockTier {
  return CLOCK_TIERS.filter((tier) => awakeMorningCount >= TIER_THRESHOLDS[tier]).at(-1) ?? "wood";
}

export function findNextClockTier(awakeMorningCount: number): ClockTier | undefined {
  return CLOCK_TIERS.find((tier) => awakeMorningCount < TIER_THRESHOLDS[tier]);
}
