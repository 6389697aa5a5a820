import type { Morning } from "../../models/Morning";
import { STAR_IDS } from "../../models/stars";

export function countStars({ stars }: Morning): number {
  return STAR_IDS.filter((starId) => stars[starId]).length;
}

/** Returns null after a give-up. */
export function getTimeToWakeMs({ startedAt, awakeAt }: Morning): number | null {
  return awakeAt === null ? null : awakeAt - startedAt;
}

/** Ignores give-ups, and returns null if nothing else is left. */
export function getAverageTimeToWakeMs(mornings: Morning[]): number | null {
  const timesMs = mornings.flatMap((morning) => getTimeToWakeMs(morning) ?? []);
  if (timesMs.length === 0) return null;
  return timesMs.reduce((totalMs, timeMs) => totalMs + timeMs) / timesMs.length;
}
