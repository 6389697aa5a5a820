import type { WakeSession } from "../../models/WakeRecord";
import type { FiredOccurrence } from "../platform/Ringer";
import { createRingSession } from "./createSession";
import { recordSessionEnd } from "./finishSession";
import { mergeSessions } from "./mergeSessions";
import type { WakeContext } from "./Transition";
import { getRingingMs, includesId, listWakeOccurrences } from "./wakeOccurrences";
import type { WakeState } from "./WakeState";

/** Records the rings that were passed on the native sum screen. Overlapping ones count once. */
export function recordNativePasses(
  state: WakeState,
  occurrences: FiredOccurrence[],
  context: WakeContext,
): WakeState {
  const passed = listWakeOccurrences(occurrences).filter(({ status }) => status === "passed");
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
