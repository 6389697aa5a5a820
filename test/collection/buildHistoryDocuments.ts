import { acknowledgeUnlocks } from "../../src/core/progress/achievements";
import { countMorning } from "../../src/core/progress/countMorning";
import type { Morning } from "../../src/models/Morning";
import { INITIAL_PROGRESS, type Progress } from "../../src/models/Progress";

/** Returns the stored data, by key, of a user who has seen the results of `mornings`. */
export function buildHistoryDocuments(mornings: Morning[], progress: Partial<Progress> = {}) {
  const months: Record<string, Morning[]> = {};
  for (const morning of mornings) {
    (months[`mornings/${morning.date.slice(0, 7)}`] ??= []).push(morning);
  }
  const totals = mornings.reduce(countMorning, INITIAL_PROGRESS);
  return { ...months, progress: acknowledgeUnlocks({ ...totals, ...progress }) };
}
