import { setCallPhase } from "./callLifecycle";
import { LISTENING_WINDOW_MS } from "./lease";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import type { CallState, WakeState } from "./WakeState";

const MAX_UNANSWERED_PROMPT_COUNT = 3;
const TONE_DURATION_MS = 10_000;

/** The caller's turn is due at once, unless the sleeper is typing. */
export function scheduleTurn(call: CallState, { monotonicMs }: WakeContext): CallState {
  const { phase, lastTypedAtMs } = call;
  const isTyping = phase === "listening" && lastTypedAtMs !== null;
  return { ...call, nextTurnAtMs: isTyping ? lastTypedAtMs + LISTENING_WINDOW_MS : monotonicMs };
}

/** A keystroke stops the tone between prompts, and postpones a turn that is waiting. */
export function recordKeystroke(call: CallState, context: WakeContext): CallState {
  const typingCall = { ...call, lastTypedAtMs: context.monotonicMs };
  if (call.nextTurnAtMs === null) return typingCall;
  return scheduleTurn(setCallPhase(typingCall, "listening", context), context);
}

function isToneDue({ session }: WakeState, { phase, unansweredPromptCount }: CallState): boolean {
  const hasNativeTone = session !== null && session.kind !== "practice";
  return hasNativeTone && phase !== "tone" && unansweredPromptCount >= MAX_UNANSWERED_PROMPT_COUNT;
}

/** After unanswered prompts, the native tone precedes the turn. */
export function playDueTurn(state: WakeState, context: WakeContext): Transition {
  const { call } = state;
  if (call === null || call.nextTurnAtMs === null || call.nextTurnAtMs > context.monotonicMs) {
    return createTransition(state);
  }
  if (isToneDue(state, call)) {
    const nextTurnAtMs = context.monotonicMs + TONE_DURATION_MS;
    return createTransition({
      ...state,
      call: { ...setCallPhase(call, "tone", context), nextTurnAtMs },
    });
  }
  return createTransition(
    { ...state, call: { ...setCallPhase(call, "speaking", context), hasTurnCaption: false } },
    { type: "playTurn" },
  );
}
