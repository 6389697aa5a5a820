import type { WakeRecord } from "../../models/WakeRecord";
import { upsertRecord } from "../storage/records";
import { MINUTE_MS } from "../time/units";
import { closeObsoleteCall, startCall, startNeededCall } from "./callLifecycle";
import { createPracticeSession } from "./createSession";
import { finishSession } from "./finishSession";
import { updateLease } from "./lease";
import { rebasePendingProofs } from "./pendingProofs";
import { reduceCallInput } from "./reduceCallInput";
import { reduceCallReport } from "./reduceCallReport";
import { reduceOccurrences } from "./reduceOccurrences";
import { reduceSum } from "./reduceSum";
import { reduceTap, updateTapAttempt } from "./reduceTap";
import { getGiveUpWaitMs } from "./sessionRules";
import { createTransition, type Transition, type WakeContext, type WakeEffect } from "./Transition";
import { playDueTurn } from "./turnTiming";
import type { WakeEvent } from "./WakeEvent";
import { getShownSession, toWakeRecord, type WakeState } from "./WakeState";

/** A result keeps the screen on and shows over the lock screen, so it does not stay forever. */
const RESULT_TIMEOUT_MS = 15 * MINUTE_MS;

function advanceRingingTime(state: WakeState, { monotonicMs }: WakeContext): WakeState {
  const elapsedMs = Math.max(0, monotonicMs - (state.lastEventAtMs ?? monotonicMs));
  const ringingMs = state.session === null ? state.ringingMs : state.ringingMs + elapsedMs;
  return { ...state, ringingMs, lastEventAtMs: monotonicMs };
}

function reduceGiveUp(state: WakeState, context: WakeContext): Transition {
  const { session, ringingMs } = state;
  if (session === null || getGiveUpWaitMs(session, ringingMs) !== 0) return createTransition(state);

  const finishedState = finishSession(state, "gaveUp", context);
  return startCall(finishedState, { kind: "recorded", opening: "giveUp" }, context);
}

function mergeRecoveredRecord(state: WakeState, record: WakeRecord): WakeState {
  return {
    ...state,
    pendingProofs: state.pendingProofs.reduce(upsertRecord, record.pendingProofs),
    unsavedMornings: state.unsavedMornings.reduce(upsertRecord, record.unsavedMornings),
  };
}

function applyEvent(state: WakeState, event: WakeEvent, context: WakeContext): Transition {
  switch (event.type) {
    case "launched": {
      const hasUnfinishedCommit =
        state.unsavedMornings.length > 0 || state.endedOccurrenceIds.length > 0;
      return hasUnfinishedCommit
        ? createTransition(state, { type: "commitRecord" })
        : createTransition(state);
    }
    case "tick":
      return createTransition(state);
    case "occurrencesListed":
      return reduceOccurrences(state, event.occurrences, context);
    case "recordRecovered":
      return createTransition(mergeRecoveredRecord(state, event.record));
    case "morningSaved": {
      // Compared by identity: a later version of the same Morning still has to be saved.
      const unsavedMornings = state.unsavedMornings.filter((morning) => morning !== event.morning);
      return createTransition({ ...state, unsavedMornings });
    }
    case "practiceStarted": {
      if (getShownSession(state) !== null) return createTransition(state);
      const session = createPracticeSession(event, context);
      return createTransition({ ...state, session, ringingMs: 0, mayOpenLiveCall: false });
    }
    case "practiceStopped":
      if (getShownSession(state)?.kind !== event.kind) return createTransition(state);
      return createTransition({ ...finishSession(state, "gaveUp", context), result: null });
    case "sumSubmitted":
      return reduceSum(state, event.answer, context);
    case "giveUpPressed":
      return reduceGiveUp(state, context);
    case "resultDismissed":
      return createTransition({ ...state, result: null });
    case "callReport":
      return reduceCallReport(state, event.report, context);
    case "callInput":
      return reduceCallInput(state, event.input, context);
    case "tap":
      return reduceTap(state, event.event, context);
  }
}

function expireResult(state: WakeState, { monotonicMs }: WakeContext): Transition {
  const { result } = state;
  const isExpired = result !== null && monotonicMs - result.endedAtMs >= RESULT_TIMEOUT_MS;
  return createTransition(isExpired ? { ...state, result: null } : state);
}

/** These run in order after every event, so that no event can leave a resource in use. */
const INVARIANT_STEPS = [
  expireResult,
  closeObsoleteCall,
  updateTapAttempt,
  startNeededCall,
  playDueTurn,
  updateLease,
];

function listRecordEffects(previous: WakeRecord, next: WakeRecord): WakeEffect[] {
  if (previous.pendingProofs !== next.pendingProofs) {
    return [{ type: "commitRecord" }, { type: "syncSchedule" }];
  }
  const isChanged =
    previous.session !== next.session ||
    previous.unsavedMornings !== next.unsavedMornings ||
    previous.endedOccurrenceIds !== next.endedOccurrenceIds;
  return isChanged ? [{ type: "commitRecord" }] : [];
}

/** Holds every rule of a ring. It is pure: the runner executes the returned effects in order. */
export function reduceWake(
  previousState: WakeState,
  event: WakeEvent,
  context: WakeContext,
): Transition {
  const currentState = rebasePendingProofs(advanceRingingTime(previousState, context), context);
  let { state, effects } = applyEvent(currentState, event, context);
  for (const runStep of INVARIANT_STEPS) {
    const transition = runStep(state, context);
    state = transition.state;
    effects = [...effects, ...transition.effects];
  }
  const recordEffects = listRecordEffects(toWakeRecord(previousState), toWakeRecord(state));
  return createTransition(state, ...effects, ...recordEffects);
}
