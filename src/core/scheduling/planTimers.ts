import type { Timer } from "../../models/Timer";
import type { ScheduledAlarm } from "../platform/Notifier";
import { HOUR_MS } from "../time/units";
import { measureElapsedMs, rebaseCounter } from "../tools/timeCounter";
import { getTimerOccurrenceId } from "../tools/timers";
import { getTimerTitle } from "../tools/titles";
import type { PlanContext } from "./planContext";
import { createScheduledAlarmId } from "./scheduleIds";
import { createLoudStage } from "./soundStages";

/**
 * A short timer can run out before it reaches the system, so an overdue one stays planned for
 * this long. If it has already rung, its occurrence id keeps it from ringing again.
 */
const OVERDUE_GRACE_MS = HOUR_MS;

export function planTimers(timers: Timer[], context: PlanContext): ScheduledAlarm[] {
  const { createTexts, formatter, now, settings, t } = context;

  return timers.flatMap((timer) => {
    const { accumulatedMs, runningSince } = rebaseCounter(timer, now);
    const overdueMs = measureElapsedMs(timer, now) - timer.targetMs;
    if (runningSince === null || overdueMs >= OVERDUE_GRACE_MS) return [];

    const { bootId, epochMs, monotonicMs } = runningSince;
    const delayMs = timer.targetMs - accumulatedMs;
    return {
      id: createScheduledAlarmId("timer", timer.id),
      kind: "timer",
      texts: createTexts(getTimerTitle(t, formatter, timer), t("timers.finished")),
      stages: [createLoudStage("timer", settings)],
      occurrences: [
        {
          id: getTimerOccurrenceId(timer),
          epochMs: Math.ceil(epochMs + delayMs),
          monotonicDeadline: { bootId, monotonicMs: Math.ceil(monotonicMs + delayMs) },
        },
      ],
    };
  });
}
