import type { PendingProof } from "../../models/WakeRecord";
import type { ScheduledAlarm } from "../platform/Notifier";
import type { PlanContext } from "../scheduling/planContext";
import { createScheduledAlarmId } from "../scheduling/scheduleIds";
import { createWakeStages } from "../scheduling/soundStages";

export function planProof(
  { id, morning, options, dueAtMs, plannedAt }: PendingProof,
  { createTexts, settings, t }: PlanContext,
): ScheduledAlarm {
  const monotonicDeadline = {
    bootId: plannedAt.bootId,
    monotonicMs: Math.round(plannedAt.monotonicMs + dueAtMs - plannedAt.epochMs),
  };
  return {
    id: createScheduledAlarmId("proof", morning.id),
    kind: "proof",
    texts: createTexts(t("wakeProof.title"), t("wakeProof.question")),
    stages: createWakeStages(options, settings),
    occurrences: [{ id, epochMs: dueAtMs, monotonicDeadline }],
  };
}
