export const STANDARD_CALLER_IDS = [
  "skeptic",
  "coach",
  "sergeant",
  "commentator",
  "butler",
  "boss",
] as const;

export const FAJR_CALLER_IDS = ["fajrGentle", "fajrCalm", "fajrFirm", "fajrStrict"] as const;

export const CALLER_IDS = [...STANDARD_CALLER_IDS, ...FAJR_CALLER_IDS] as const;

export type CallerId = (typeof CALLER_IDS)[number];
