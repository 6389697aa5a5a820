import type { FiredOccurrence } from "../platform/Ringer";
import { HOUR_MS } from "../time/units";
import { createRingSession } from "./createSession";
import { recordSessionEnd, type SessionEnd } from "./finishSession";
import { mergeSessions } from "./mergeSessions";
import { isProofExpired } from "./pendingProofs";
import { recordNativePasses } from "./recordNativePasses";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import { getRingingMs, includesId, listWakeOccurrences } from "./wakeOccurrences";
import type { WakeState } from "./WakeState";

/** Rings that start at least this far apart are separate wake-ups. */
const MAX_OVERLAP_OFFSET_MS = HOUR_MS;

/** Returns `items` itself if all of them match, so that an unchanged record is not written. */
function retainItems<Item>(items: Item[], isRetained: (item: Item) => boolean): Item[] {
  return items.every(isRetained) ? items : items.filter(isRetained);
}

/** A session can be stored although its ring is over: the phone stayed off, or a write was lost. */
function removeUnlistedOccurrences(state: WakeState, listed: FiredOccurrence[]): WakeState {
  const { session } = state;
  if (session === null) return state;

  const occurrences = retainItems(session.occurrences, ({ id }) => includesId(listed, id));
  if (occurrences === session.occurrences) return state;
  const isRinging = occurrences.some(({ kind }) => kind === session.kind);
  return { ...state, session: isRinging ? { ...session, occurrences } : null };
}

/**
 * An ignored ring stays listed, on iOS silently. If the next morning's alarm joined it, that alarm
 * would inherit its date and its ringing time, so it ends as a give-up without a proof instead.
 */
function endAbandonedSession(
  state: WakeState,
  { added, listed }: { added: FiredOccurrence; listed: FiredOccurrence[] },
  context: WakeContext,
): WakeState {
  const { session } = state;
  if (session === null) return state;

  const ringingMs = getRingingMs(session, listed);
  if (ringingMs - added.ringingMs < MAX_OVERLAP_OFFSET_MS) return state;

  const end: SessionEnd = {
    session: { ...session, options: { ...session.options, proofDelayMin: 0 } },
    outcome: "gaveUp",
    ringingMs,
    endedAtMs: context.nowMs,
  };
  return recordSessionEnd({ ...state, session: null }, end, context).state;
}

function isNewOccurrence({ session, endedOccurrenceIds }: WakeState, id: string): boolean {
  return !endedOccurrenceIds.includes(id) && !includesId(session?.occurrences ?? [], id);
}

function addRingingOccurrence(
  state: WakeState,
  occurrence: FiredOccurrence,
  context: WakeContext,
): WakeState {
  const added = createRingSession(occurrence, state.pendingProofs, context);
  const session = state.session ? mergeSessions(state.session, added) : added;
  const isNewSession = session.id === added.id;
  return {
    ...state,
    session,
    mayOpenLiveCall: isNewSession ? session.kind === "alarm" : state.mayOpenLiveCall,
  };
}

/** A result would cover the screen of a later ring, a timer's or an event's included. */
function dismissObsoleteResult(
  state: WakeState,
  occurrences: FiredOccurrence[],
  { monotonicMs }: WakeContext,
): WakeState {
  const { session, result } = state;
  if (result === null) return state;

  const hasLaterRing = occurrences.some(
    ({ status, ringingMs }) => status === "ringing" && ringingMs < monotonicMs - result.endedAtMs,
  );
  return session !== null || hasLaterRing ? { ...state, result: null } : state;
}

/** Makes the state agree with the Ringer's list, which is the authority on what rings. */
export function reduceOccurrences(
  previousState: WakeState,
  occurrences: FiredOccurrence[],
  context: WakeContext,
): Transition {
  const listed = listWakeOccurrences(occurrences);

  let state = recordNativePasses(removeUnlistedOccurrences(previousState, listed), listed, context);
  for (const added of listed) {
    if (!isNewOccurrence(state, added.id)) continue;
    state = endAbandonedSession(state, { added, listed }, context);
    state = addRingingOccurrence(state, added, context);
  }
  state = dismissObsoleteResult(state, occurrences, context);

  const { session, pendingProofs, endedOccurrenceIds } = state;
  const isRinging = session !== null && session.kind !== "practice";
  state = {
    ...state,
    ringingMs: isRinging ? getRingingMs(session, listed) : state.ringingMs,
    pendingProofs: retainItems(
      pendingProofs,
      (proof) => !isProofExpired(proof, occurrences, context),
    ),
    endedOccurrenceIds: retainItems(endedOccurrenceIds, (id) => includesId(occurrences, id)),
  };
  return session?.mode === "proof"
    ? createTransition(state, { type: "checkMicrophone" })
    : createTransition(state);
}
