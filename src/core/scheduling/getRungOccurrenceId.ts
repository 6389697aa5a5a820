import type { LastRing } from "../../models/LastRing";
import { MINUTE_MS } from "../time/units";

/** A smaller correction of the clock repeats no ring. */
const CLOCK_CORRECTION_TOLERANCE_MS = MINUTE_MS;

/**
 * Returns the occurrence that must not ring again, even if travel or a new Fajr time moves it into
 * the future. A ring under a clock that was wrongly ahead does not count.
 */
export function getRungOccurrenceId(lastRing: LastRing | null, nowMs: number): string | null {
  if (lastRing === null || lastRing.dueAtMs > nowMs + CLOCK_CORRECTION_TOLERANCE_MS) return null;
  return lastRing.occurrenceId;
}
