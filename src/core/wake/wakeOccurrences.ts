import type { WakeSession } from "../../models/WakeRecord";
import type { FiredOccurrence } from "../platform/Ringer";

/** Lists the alarms and proofs that are ringing or were passed natively, earliest first. */
export function listWakeOccurrences(occurrences: FiredOccurrence[]): FiredOccurrence[] {
  return occurrences
    .filter(({ kind, status }) => (kind === "alarm" || kind === "proof") && status !== "missed")
    .sort((left, right) => left.dueAtMs - right.dueAtMs);
}

export function includesId(records: { id: string }[], id: string): boolean {
  return records.some((record) => record.id === id);
}

/** Counts from the first ring of the session's own kind, not from a proof that it took over. */
export function getRingingMs(session: WakeSession, occurrences: FiredOccurrence[]): number {
  const ownOccurrences = session.occurrences.filter(({ kind }) => kind === session.kind);
  const ringingTimesMs = occurrences
    .filter(({ id }) => includesId(ownOccurrences, id))
    .map(({ ringingMs }) => ringingMs);
  return Math.max(0, ...ringingTimesMs);
}
