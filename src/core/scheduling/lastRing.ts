import type { LastRing } from "../../models/LastRing";
import type { Occurrence } from "../platform/Notifier";
import type { FiredOccurrence } from "../platform/Ringer";
import { MINUTE_MS } from "../time/units";

/** A smaller correction of the clock repeats no ring. */
const CLOCK_CORRECTION_TOLERANCE_MS = MINUTE_MS;

const REPEAT_SUFFIX_SEPARATOR = "#";

/** Whether an occurrence fired only because the wall clock was ahead, and must fire again. */
export function isPremature({ dueAtMs }: { dueAtMs: number }, nowMs: number): boolean {
  return dueAtMs > nowMs + CLOCK_CORRECTION_TOLERANCE_MS;
}

/** Stays true when travel or a new Fajr time moves `occurrence` into the future. */
export function hasRung({ id }: Occurrence, lastRing: LastRing, nowMs: number): boolean {
  const [rungId] = lastRing.occurrenceId.split(REPEAT_SUFFIX_SEPARATOR);
  return id === rungId && !isPremature(lastRing, nowMs);
}

/** Gives `occurrence` a new id, because the system fires each id only once. */
export function createRepeatOccurrence(occurrence: Occurrence, lastRing: LastRing): Occurrence {
  return { ...occurrence, id: `${occurrence.id}${REPEAT_SUFFIX_SEPARATOR}${lastRing.dueAtMs}` };
}

/** Records `fired` and forgets a premature ring. Returns `record` itself if nothing changes. */
export function updateLastRing<T extends { lastRing: LastRing | null }>(
  record: T,
  fired: FiredOccurrence | undefined,
  nowMs: number,
): T {
  const isNew = fired !== undefined && fired.dueAtMs !== record.lastRing?.dueAtMs;
  const latestRing = isNew ? { occurrenceId: fired.id, dueAtMs: fired.dueAtMs } : record.lastRing;
  const lastRing = latestRing !== null && isPremature(latestRing, nowMs) ? null : latestRing;
  return lastRing === record.lastRing ? record : { ...record, lastRing };
}
