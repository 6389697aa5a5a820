import { LEASE_DURATION_MS } from "../platform/Ringer";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import type { WakeState } from "./WakeState";

/** The last renewal expires this long after the last activity, even if JavaScript then hangs. */
const MAX_SILENCE_MS = 9_750;

/** Leaves time within `MAX_SILENCE_MS` for the next line to report its first progress. */
export const LISTENING_WINDOW_MS = 7_000;

/** Shorter than a tick, so that no tick is skipped. */
const MIN_RENEWAL_INTERVAL_MS = 400;

export function recordActivity(state: WakeState, { monotonicMs }: WakeContext): WakeState {
  return { ...state, lastActivityAtMs: monotonicMs };
}

/** Returns how long after an activity the lease may be renewed, or null if the tone must play. */
function getRenewalWindowMs({ call, tapAttempt }: WakeState): number | null {
  switch (call?.phase ?? tapAttempt?.phase) {
    case "calibrating":
    case "listening":
    case "grading":
      return MAX_SILENCE_MS - LEASE_DURATION_MS;
    case "connecting":
    case "speaking":
      return 0;
    default:
      return null;
  }
}

/** The only rule that silences the native tone. */
export function updateLease(state: WakeState, { monotonicMs }: WakeContext): Transition {
  const { session, lastActivityAtMs, leaseRenewedAtMs } = state;
  const occurrenceId = session?.occurrences[0]?.id;
  // A finished session does not release the lease: the tone would play until `stopRinging`.
  if (occurrenceId === undefined) return createTransition({ ...state, leaseRenewedAtMs: null });

  const renewalWindowMs = getRenewalWindowMs(state);
  if (renewalWindowMs === null) {
    if (leaseRenewedAtMs === null) return createTransition(state);
    return createTransition({ ...state, leaseRenewedAtMs: null }, { type: "releaseLease" });
  }

  const isDue = monotonicMs - (leaseRenewedAtMs ?? -Infinity) >= MIN_RENEWAL_INTERVAL_MS;
  if (!isDue || monotonicMs - lastActivityAtMs > renewalWindowMs) return createTransition(state);
  return createTransition(
    { ...state, leaseRenewedAtMs: monotonicMs },
    { type: "renewLease", occurrenceId },
  );
}
