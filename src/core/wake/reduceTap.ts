import { finishSession } from "./finishSession";
import { recordActivity } from "./lease";
import {
  createTransition,
  TICK_INTERVAL_MS,
  type Transition,
  type WakeContext,
} from "./Transition";
import type { TapEvent } from "./WakeEvent";
import { isCapturing, type TapAttempt, type WakeState } from "./WakeState";

const MAX_PAUSE_MS = 8_000;
/** The capture ends at the first tick after this duration. */
const CAPTURE_DURATION_MS = MAX_PAUSE_MS - TICK_INTERVAL_MS;
const COOLDOWN_DURATION_MS = 10_000;

export function reduceTap(state: WakeState, event: TapEvent, context: WakeContext): Transition {
  const { session, tapAttempt, isMicrophoneAvailable } = state;
  if (session?.mode !== "proof") return createTransition(state);

  switch (event.type) {
    case "listenPressed": {
      if (tapAttempt !== null || !isMicrophoneAvailable) return createTransition(state);
      const endsAtMs = context.monotonicMs + CAPTURE_DURATION_MS;
      return createTransition(
        { ...recordActivity(state, context), tapAttempt: { phase: "calibrating", endsAtMs } },
        { type: "startTapDetector" },
      );
    }
    case "calibrated":
      if (tapAttempt?.phase !== "calibrating") return createTransition(state);
      return createTransition({ ...state, tapAttempt: { ...tapAttempt, phase: "listening" } });
    case "soundDetected": {
      const isAccepted = event.sound === "water" || !session.options.proofRequiresWater;
      if (!isAccepted || !isCapturing(tapAttempt)) return createTransition(state);
      return createTransition(finishSession(state, "passed", context));
    }
    case "microphoneChecked":
      return createTransition({ ...state, isMicrophoneAvailable: event.isAvailable });
  }
}

function getNextTapAttempt(
  { session, tapAttempt, isMicrophoneAvailable }: WakeState,
  { monotonicMs, isForeground }: WakeContext,
): TapAttempt | null {
  if (tapAttempt === null || session?.mode !== "proof") return null;

  const hasEnded = monotonicMs >= tapAttempt.endsAtMs;
  if (tapAttempt.phase === "cooldown") return hasEnded ? null : tapAttempt;
  if (!hasEnded && isForeground && isMicrophoneAvailable) return tapAttempt;
  return { phase: "cooldown", endsAtMs: monotonicMs + COOLDOWN_DURATION_MS };
}

export function updateTapAttempt(state: WakeState, context: WakeContext): Transition {
  const tapAttempt = getNextTapAttempt(state, context);
  return isCapturing(state.tapAttempt) && !isCapturing(tapAttempt)
    ? createTransition({ ...state, tapAttempt }, { type: "stopTapDetector" })
    : createTransition({ ...state, tapAttempt });
}
