export const STAR_IDS = ["awake", "quick", "stillUp"] as const;
export type StarId = (typeof STAR_IDS)[number];

/** The longest ringing time that earns the quick star. */
export const QUICK_STAR_LIMIT_MS = 120_000;
