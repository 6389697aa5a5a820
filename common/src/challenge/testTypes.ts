export const TEST_TYPES = ["math", "repeat", "countback", "reason", "threeWords"] as const;

export type TestType = (typeof TEST_TYPES)[number];

/** Ordered from the least to the most strict. */
export const DIFFICULTIES = ["gentle", "standard", "relentless"] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];
