import { GIVE_UP_DELAY_MS } from "../../models/difficulty";
import type { Settings } from "../../models/Settings";
import type { WakeSession } from "../../models/WakeRecord";
import type { SoundStage } from "../platform/Notifier";
import { createWakeStages, getCurrentStage, getStageVolume } from "../scheduling/soundStages";
import { getShownSession, isCapturing, type WakeState } from "./WakeState";

const WATER_ONLY_DURATION_MS = 120_000;

/** Returns the ringing time left until give-up is allowed. A quiet wake-up has none: null. */
export function getGiveUpWaitMs({ kind, options }: WakeSession, ringingMs: number): number | null {
  if (kind === "alarm" && options.quiet) return null;
  return Math.max(0, GIVE_UP_DELAY_MS[options.difficulty] - ringingMs);
}

/** Returns the ringing time left until the number pad is offered. */
export function getNumberPadWaitMs({
  session,
  ringingMs,
  isMicrophoneAvailable,
}: WakeState): number {
  const isWaterOnly =
    session?.mode === "proof" && session.options.proofRequiresWater && isMicrophoneAvailable;
  return isWaterOnly ? Math.max(0, WATER_ONLY_DURATION_MS - ringingMs) : 0;
}

/** Returns the volume that the native tone would have now. */
export function getCallerVolume(state: WakeState): number {
  const session = getShownSession(state);
  if (session === null) return 1;

  const stages = createWakeStages(session.options, { strongAlerts: false });
  return getStageVolume(getCurrentStage(stages, state.ringingMs), state.ringingMs);
}

/**
 * Returns the vibration that the app makes instead of native code. Silent mode can suppress the
 * app's, so strong alerts use it only during a call, whose lease pauses the native one.
 */
export function getAppVibration(
  { session, call, tapAttempt }: WakeState,
  { strongAlerts }: Pick<Settings, "strongAlerts">,
): SoundStage["vibration"] {
  if (session === null || isCapturing(tapAttempt)) return "none";
  if (strongAlerts) return call !== null && call.phase !== "tone" ? "strong" : "none";
  return session.options.quiet ? "normal" : "none";
}
