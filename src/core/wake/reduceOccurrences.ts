import type { WakeSession } from "../../models/WakeRecord";
import type { FiredOccurrence } from "../platform/Ringer";
import { createRingSession } from "./createSession";
import { recordSessionEnd } from "./finishSession";
import { mergeSessions } from "./mergeSessions";
import { isProofExpired } from "./pendingProofs";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import type { WakeState } from "./WakeState";

/** Returns `items` itself if all of them match, so that an unchanged record is not written. */
function retainItems<Item>(items: Item[], isRetained: (item: Item) => boolean): Item[] {
  return items.every(isRetained) ? items : items.filter(isRetained);
}

function includesId(records: { id: string }[], id: string): boolean {
  return records.some((record) => record.id === id);
}

/** Counts from the first ring of the session's own kind, not from a proof that it took over. */
function getRingingMs(session: WakeSession, occurrences: FiredOccurrence[]): number {
  const ownOccurrences = session.occurrences.filter(({ kind }) => kind === session.kind);
  const ringingTimesMs = occurrences
    .filter(({ id }) => includesId(ownOccurrences, id))
    .map(({ ringingMs }) => ringingMs);
  return Math.max(0, ...ringingTimesMs);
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

/** Records the rings that were passed on the native sum screen. Overlapping ones count once. */
function recordNativePasses(
  state: WakeState,
  passed: FiredOccurrence[],
  context: WakeContext,
): WakeState {
  const unrecorded = passed.filter(({ id }) => !state.endedOccurrenceIds.includes(id));
  const [first] = unrecorded;
  if (first === undefined) return state;

  const createSession = (occurrence: FiredOccurrence): WakeSession =>
    createRingSession(occurrence, state.pendingProofs, context);
  const resumedSession =
    state.session && includesId(state.session.occurrences, first.id) ? state.session : null;
  const firstSession = resumedSession ?? createSession(first);
  const endedAtMs = first.dueAtMs + first.ringingMs;
  const mergedSession = unrecorded
    .filter(({ id, dueAtMs }) => dueAtMs <= endedAtMs && !includesId(firstSession.occurrences, id))
    .map(createSession)
    .reduce(mergeSessions, firstSession);

  const recorded = recordSessionEnd(
    resumedSession ? { ...state, session: null } : state,
    {
      session: { ...mergedSession, mode: "classic", test: resumedSession?.test ?? null },
      outcome: "passed",
      ringingMs: getRingingMs(mergedSession, passed),
      endedAtMs,
    },
    context,
  );
  return recordNativePasses(recorded.state, passed, context);
}

function addRingingOccurrence(
  state: WakeState,
  occurrence: FiredOccurrence,
  context: WakeContext,
): WakeState {
  const { session: current, endedOccurrenceIds, pendingProofs } = state;
  if (endedOccurrenceIds.includes(occurrence.id)) return state;
  if (current && includesId(current.occurrences, occurrence.id)) return state;

  const added = createRingSession(occurrence, pendingProofs, context);
  const session = current ? mergeSessions(current, added) : added;
  const isNewSession = session.id === added.id;
  return {
    ...state,
    session,
    result: null,
    mayOpenLiveCall: isNewSession ? session.kind === "alarm" : state.mayOpenLiveCall,
  };
}

/** Makes the state agree with the Ringer's list, which is the authority on what rings. */
export function reduceOccurrences(
  previousState: WakeState,
  occurrences: FiredOccurrence[],
  context: WakeContext,
): Transition {
  const listed = occurrences
    .filter(({ kind, status }) => (kind === "alarm" || kind === "proof") && status !== "missed")
    .sort((left, right) => left.dueAtMs - right.dueAtMs);
  const passed = listed.filter(({ status }) => status === "passed");

  let state = removeUnlistedOccurrences(previousState, listed);
  state = recordNativePasses(state, passed, context);
  for (const occurrence of listed) state = addRingingOccurrence(state, occurrence, context);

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
