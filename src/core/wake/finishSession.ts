import type { Morning } from "../../models/Morning";
import { QUICK_STAR_LIMIT_MS } from "../../models/stars";
import type { WakeSession } from "../../models/WakeRecord";
import { upsertRecord } from "../storage/records";
import { SECOND_MS } from "../time/units";
import { toLocalDate } from "../time/zonedTime";
import { createPendingProof } from "./pendingProofs";
import type { WakeContext } from "./Transition";
import type { SessionOutcome, WakeState } from "./WakeState";

export interface SessionEnd {
  session: WakeSession;
  outcome: SessionOutcome;
  ringingMs: number;
  /** Epoch milliseconds. */
  endedAtMs: number;
}

function createMorning({ session, outcome, ringingMs }: SessionEnd, timeZone: string): Morning {
  const { id, alarmId, startedAt, live, liveSeconds, test, options, mode } = session;
  const isPassed = outcome === "passed";
  return {
    id,
    alarmId,
    date: toLocalDate(startedAt, timeZone),
    startedAt,
    awakeAt: isPassed ? Math.round(startedAt + ringingMs) : null,
    gaveUp: !isPassed,
    live,
    liveSeconds,
    callerId: test?.callerId ?? null,
    testType: test?.progress.challenge.type ?? null,
    stars: {
      awake: isPassed,
      quick: isPassed && ringingMs <= QUICK_STAR_LIMIT_MS,
      stillUp: isPassed && options.proofDelayMin === 0,
    },
    fallback: mode === "classic",
  };
}

function awardStillUpStar(morning: Morning): Morning {
  return { ...morning, stars: { ...morning.stars, stillUp: true } };
}

/**
 * Ends the occurrences of a session, settles the proofs among them, and adds its Morning and its
 * own proof. `morning` is the one that the result shows.
 */
export function recordSessionEnd(
  state: WakeState,
  end: SessionEnd,
  context: WakeContext,
): { state: WakeState; morning: Morning | null } {
  const { session, outcome, endedAtMs } = end;
  const occurrenceIds = session.occurrences.map(({ id }) => id);
  const otherProofs = state.pendingProofs.filter(({ id }) => !occurrenceIds.includes(id));
  const settledMornings = state.pendingProofs
    .filter(({ id }) => occurrenceIds.includes(id))
    .map(({ morning }) => (outcome === "passed" ? awardStillUpStar(morning) : morning));

  const morning = session.kind === "alarm" ? createMorning(end, context.timeZone) : null;
  const proof =
    morning && createPendingProof({ morning, options: session.options, endedAtMs }, context);
  const mornings = morning ? [...settledMornings, morning] : settledMornings;

  return {
    state: {
      ...state,
      pendingProofs: proof ? [...otherProofs, proof] : otherProofs,
      unsavedMornings: mornings.reduce(upsertRecord, state.unsavedMornings),
      endedOccurrenceIds: [...state.endedOccurrenceIds, ...occurrenceIds],
    },
    morning: mornings.at(-1) ?? null,
  };
}

/** Copies the duration of an open live call into its session. */
export function recordLiveSeconds(state: WakeState, { monotonicMs }: WakeContext): WakeState {
  const { session, call } = state;
  if (call === null || call.openedAtMs === null || call.sessionId !== session?.id) return state;

  const liveSeconds = Math.floor((monotonicMs - call.openedAtMs) / SECOND_MS);
  return { ...state, session: { ...session, liveSeconds } };
}

/** Ends the session in progress and shows its result. */
export function finishSession(
  state: WakeState,
  outcome: SessionOutcome,
  context: WakeContext,
): WakeState {
  const { session, ringingMs } = recordLiveSeconds(state, context);
  if (session === null) return state;

  const recorded =
    session.kind === "practice"
      ? { state, morning: null }
      : recordSessionEnd(state, { session, outcome, ringingMs, endedAtMs: context.nowMs }, context);
  return {
    ...recorded.state,
    session: null,
    result: { session, outcome, morning: recorded.morning, endedAtMs: context.monotonicMs },
  };
}
