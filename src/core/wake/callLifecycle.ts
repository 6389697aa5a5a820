import { CALL_OPEN_TIMEOUT_MS, MAX_CALL_DURATION_MS } from "@wakeline/common/protocol/limits";

import { recordLiveSeconds } from "./finishSession";
import { type CallSetup, createTransition, type Transition, type WakeContext } from "./Transition";
import { type CallState, getShownSession, type WakeState } from "./WakeState";

/** Ends a live call whose server sends heartbeats but starts no turn. */
const RESPONSE_TIMEOUT_MS = 10_000;

export function setCallPhase(
  call: CallState,
  phase: CallState["phase"],
  { monotonicMs }: WakeContext,
): CallState {
  return { ...call, phase, phaseStartMs: monotonicMs, nextTurnAtMs: null, partialText: "" };
}

export function startCall(
  state: WakeState,
  { kind, opening }: Pick<CallSetup, "kind" | "opening">,
  { monotonicMs }: WakeContext,
): Transition {
  const session = getShownSession(state);
  if (session?.mode !== "call" || session.test === null) return createTransition(state);

  const call: CallState = {
    sessionId: session.id,
    kind,
    phase: "connecting",
    phaseStartMs: monotonicMs,
    openedAtMs: null,
    nextTurnAtMs: null,
    lastTypedAtMs: null,
    firstInputAtMs: null,
    ungradedAnswer: null,
    unansweredPromptCount: 0,
    acceptsSpeech: true,
    transcript: [],
    hasTurnCaption: false,
    partialText: "",
  };
  const setup = { kind, opening, test: session.test, isFajr: session.isFajr };
  return createTransition({ ...state, call }, { type: "startCall", setup });
}

/** If the session still needs a call, `startNeededCall` then starts the next one. */
export function closeCall(state: WakeState, context: WakeContext): Transition {
  return createTransition(
    { ...recordLiveSeconds(state, context), call: null },
    { type: "closeCall" },
  );
}

export function startNeededCall(state: WakeState, context: WakeContext): Transition {
  const { call, session, mayOpenLiveCall } = state;
  if (call !== null || session === null || !context.isForeground) return createTransition(state);

  const kind = mayOpenLiveCall ? "live" : "recorded";
  return startCall(state, { kind, opening: session.live ? "handover" : "greeting" }, context);
}

/** Replaces a live call with the recorded call, which grades a typed answer that the server did not. */
export function handOverCall(state: WakeState, context: WakeContext): Transition {
  const text = state.call?.ungradedAnswer ?? null;
  const closed = closeCall({ ...state, mayOpenLiveCall: false }, context);
  if (text === null) return closed;

  const started = startNeededCall(closed.state, context);
  const effects = [...closed.effects, ...started.effects];
  return createTransition(started.state, ...effects, { type: "submitAnswer", text });
}

function isLiveCallTimedOut(
  { kind, openedAtMs, phase, phaseStartMs }: CallState,
  monotonicMs: number,
): boolean {
  if (kind !== "live") return false;
  if (openedAtMs === null) return monotonicMs - phaseStartMs >= CALL_OPEN_TIMEOUT_MS;
  if (monotonicMs - openedAtMs >= MAX_CALL_DURATION_MS) return true;

  const isWaitingForServer = phase === "connecting" || phase === "grading";
  return isWaitingForServer && monotonicMs - phaseStartMs >= RESPONSE_TIMEOUT_MS;
}

export function closeObsoleteCall(state: WakeState, context: WakeContext): Transition {
  const { call } = state;
  if (call === null) return createTransition(state);

  const session = getShownSession(state);
  const isNeeded =
    context.isForeground && session?.id === call.sessionId && session.mode === "call";
  if (!isNeeded) return closeCall(state, context);
  if (isLiveCallTimedOut(call, context.monotonicMs)) return handOverCall(state, context);
  return createTransition(state);
}
