import { withTimeout } from "../async/withTimeout";
import type { FiredOccurrence, Ringer } from "../platform/Ringer";

/** The first render and the headless task wait for a listing. */
const LISTING_TIMEOUT_MS = 3_000;

export function readFiredOccurrences(ringer: Ringer): Promise<FiredOccurrence[]> {
  return withTimeout(ringer.listFiredOccurrences(), LISTING_TIMEOUT_MS, "listFiredOccurrences");
}
