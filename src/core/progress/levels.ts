export const XP_PER_STAR = 10;
export const XP_PER_LEVEL = 30;
export const MAX_LEVEL = 25;

const MAX_LEVEL_XP = (MAX_LEVEL - 1) * XP_PER_LEVEL;

export function getLevel(xp: number): number {
  return Math.min(Math.floor(xp / XP_PER_LEVEL) + 1, MAX_LEVEL);
}

/** Returns the XP earned within the current level. The last level is always full. */
export function getXpWithinLevel(xp: number): number {
  "worklet";
  return xp >= MAX_LEVEL_XP ? XP_PER_LEVEL : xp % XP_PER_LEVEL;
}

export function countStarsToLevel(xp: number, level: number): number {
  return Math.max(0, Math.ceil(((level - 1) * XP_PER_LEVEL - xp) / XP_PER_STAR));
}
