/** Call scenes. Everyone has the first, the second comes with prayer times, the rest are rewards. */
export const SCENE_IDS = [
  "mountainLake",
  "dawnMosque",
  "lighthouse",
  "desertDunes",
  "cityRooftops",
  "bambooForest",
  "balloonValley",
] as const;
export type SceneId = (typeof SCENE_IDS)[number];

export const ANIMATED_BACKGROUND_IDS = [
  "clouds",
  "fireflies",
  "petals",
  "aurora",
  "meteors",
] as const;
export type AnimatedBackgroundId = (typeof ANIMATED_BACKGROUND_IDS)[number];

export const FRAME_IDS = ["rope", "laurel", "mosaic", "sunburst", "crystal"] as const;
export type FrameId = (typeof FRAME_IDS)[number];

export const PIECE_IDS = ["teacup", "rooster", "lantern", "telephone", "sundial"] as const;
export type PieceId = (typeof PIECE_IDS)[number];

export const BADGE_IDS = [
  "firstMorning",
  "sevenDayStreak",
  "thirtyStars",
  "tenPerfectMornings",
  "allTests",
  "sixCallers",
  "hundredMornings",
] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

export const CLOCK_TIERS = ["wood", "bronze", "silver", "gold", "diamond"] as const;
export type ClockTier = (typeof CLOCK_TIERS)[number];
