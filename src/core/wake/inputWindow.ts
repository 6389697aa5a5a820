import { recordActivity } from "./lease";
import type { WakeContext } from "./Transition";
import type { CallState, StateWithCall } from "./WakeState";

/**
 * How long taps, keystrokes and speech that answer nothing can keep the caller and the tone silent.
 * Without this limit they would be a snooze.
 */
const INPUT_WINDOW_MS = 30_000;

export function isInputWindowExpired(
  { firstInputAtMs }: CallState,
  { monotonicMs }: WakeContext,
): boolean {
  return firstInputAtMs !== null && monotonicMs - firstInputAtMs >= INPUT_WINDOW_MS;
}

/** Counts an input of the sleeper as activity, unless the input window has expired. */
export function recordInput(state: StateWithCall, context: WakeContext): StateWithCall {
  const { call } = state;
  if (isInputWindowExpired(call, context)) return state;
  return {
    ...recordActivity(state, context),
    call: { ...call, firstInputAtMs: call.firstInputAtMs ?? context.monotonicMs },
  };
}
