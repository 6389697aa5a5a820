import type { WakeOptions } from "../../models/Alarm";
import type { ClockReading } from "../../models/ClockReading";
import type { Morning } from "../../models/Morning";
import type { PendingProof } from "../../models/WakeRecord";
import type { FiredOccurrence } from "../platform/Ringer";
import { createScheduledAlarmId } from "../scheduling/scheduleIds";
import { hasClockChanged, measureIntervalMs } from "../time/clockReadings";
import { HOUR_MS, MINUTE_MS } from "../time/units";
import type { WakeContext } from "./Transition";
import type { WakeState } from "./WakeState";

/** Native code still rings an occurrence that is overdue by less than this. */
const MAX_OVERDUE_MS = HOUR_MS;

function getClockReading({ nowMs, bootId, monotonicMs }: WakeContext): ClockReading {
  return { epochMs: nowMs, bootId, monotonicMs };
}

/** Returns null if the proof is off, or too late to ring. */
export function createPendingProof(
  { morning, options, endedAtMs }: { morning: Morning; options: WakeOptions; endedAtMs: number },
  context: WakeContext,
): PendingProof | null {
  const delayMs = options.proofDelayMin * MINUTE_MS;
  const overdueMs = context.nowMs - endedAtMs - delayMs;
  if (delayMs === 0 || overdueMs >= MAX_OVERDUE_MS) return null;

  // For a native pass, `endedAtMs` omits any time without power, so an overdue delay starts again.
  const dueAtMs = Math.round((overdueMs >= 0 ? context.nowMs : endedAtMs) + delayMs);
  return {
    id: `${createScheduledAlarmId("proof", morning.id)}@${dueAtMs}`,
    morning,
    options,
    dueAtMs,
    plannedAt: getClockReading(context),
  };
}

function rebaseProof(proof: PendingProof, now: ClockReading): PendingProof {
  const { dueAtMs, plannedAt } = proof;
  const remainingMs = dueAtMs - plannedAt.epochMs - measureIntervalMs(plannedAt, now);
  return { ...proof, dueAtMs: Math.round(now.epochMs + remainingMs), plannedAt: now };
}

/** Keeps each proof's remaining time through a clock change and a reboot, in either order. */
export function rebasePendingProofs(state: WakeState, context: WakeContext): WakeState {
  const { pendingProofs } = state;
  const now = getClockReading(context);
  if (!pendingProofs.some(({ plannedAt }) => hasClockChanged(plannedAt, now))) return state;
  return { ...state, pendingProofs: pendingProofs.map((proof) => rebaseProof(proof, now)) };
}

/** Whether `proof` has not rung and never will, as after a long power-off. */
export function isProofExpired(
  { id, dueAtMs }: PendingProof,
  occurrences: FiredOccurrence[],
  { nowMs }: WakeContext,
): boolean {
  const occurrence = occurrences.find((candidate) => candidate.id === id);
  return occurrence ? occurrence.status === "missed" : nowMs - dueAtMs >= MAX_OVERDUE_MS;
}
