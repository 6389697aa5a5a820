import type { WakeOptions } from "../../models/Alarm";
import type { Morning } from "../../models/Morning";
import type { PendingProof } from "../../models/WakeRecord";
import type { ScheduledAlarm } from "../platform/Notifier";
import type { FiredOccurrence } from "../platform/Ringer";
import type { PlanContext } from "../scheduling/planContext";
import { createScheduledAlarmId } from "../scheduling/scheduleIds";
import { createWakeStages } from "../scheduling/soundStages";
import { HOUR_MS, MINUTE_MS } from "../time/units";
import type { WakeContext } from "./Transition";

/** Native code still rings an occurrence that is overdue by less than this. */
const MAX_OVERDUE_MS = HOUR_MS;

/** Returns null if the proof is off, or if its time has already passed. */
export function createPendingProof(
  { morning, options, endedAtMs }: { morning: Morning; options: WakeOptions; endedAtMs: number },
  { nowMs, monotonicMs, bootId }: WakeContext,
): PendingProof | null {
  const dueAtMs = Math.round(endedAtMs + options.proofDelayMin * MINUTE_MS);
  if (options.proofDelayMin === 0 || dueAtMs <= nowMs) return null;

  return {
    id: `${createScheduledAlarmId("proof", morning.id)}@${dueAtMs}`,
    morning,
    options,
    dueAtMs,
    monotonicDeadline: { bootId, monotonicMs: Math.round(monotonicMs + dueAtMs - nowMs) },
  };
}

/** Whether `proof` has not rung and never will, as after a long power-off. */
export function isProofExpired(
  { id, dueAtMs, monotonicDeadline }: PendingProof,
  occurrences: FiredOccurrence[],
  { nowMs, monotonicMs, bootId }: WakeContext,
): boolean {
  const occurrence = occurrences.find((candidate) => candidate.id === id);
  if (occurrence !== undefined) return occurrence.status === "missed";

  const isSameBoot = monotonicDeadline.bootId === bootId;
  const overdueMs = isSameBoot ? monotonicMs - monotonicDeadline.monotonicMs : nowMs - dueAtMs;
  return overdueMs >= MAX_OVERDUE_MS;
}

export function planProof(
  { id, morning, options, dueAtMs, monotonicDeadline }: PendingProof,
  { createTexts, settings, t }: PlanContext,
): ScheduledAlarm {
  return {
    id: createScheduledAlarmId("proof", morning.id),
    kind: "proof",
    texts: createTexts(t("wakeProof.title"), t("wakeProof.question")),
    stages: createWakeStages(options, settings),
    occurrences: [{ id, epochMs: dueAtMs, monotonicDeadline }],
  };
}
