import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import type { ScheduledAlarm } from "../../src/core/platform/Notifier";
import { HOUR_MS } from "../../src/core/time/units";
import {
  createSimulatedRinger,
  type RingerState,
  type SimulatedRinger,
} from "./createSimulatedRinger";
import {
  createSimulatedScheduler,
  type Firing,
  type SchedulerState,
  type SimulatedScheduler,
} from "./createSimulatedScheduler";

const MISSED_THRESHOLD_MS = HOUR_MS;

/** What the native side keeps on disk. */
export type AlarmSystemState = SchedulerState & RingerState;

interface AlarmSystemOptions extends Pick<AppDependencies, "clock" | "lifecycle" | "permissions"> {
  onReminder: (reminder: ScheduledAlarm) => void;
  state?: AlarmSystemState;
}

export interface SimulatedAlarmSystem
  extends
    Pick<SimulatedScheduler, "notifier" | "findNextDueMs">,
    Pick<SimulatedRinger, "ringer" | "getAudibleTone"> {
  state: AlarmSystemState;
  /** Advances the ringing time and fires what is due. The host calls it periodically. */
  tick(): void;
}

/** Stands in for the native Notifier and Ringer, in the browser preview and in tests. */
export function createSimulatedAlarmSystem(options: AlarmSystemOptions): SimulatedAlarmSystem {
  const { clock, lifecycle, permissions, onReminder } = options;
  const state = options.state ?? { alarmsById: {}, firings: [], rings: [] };
  const { ringer, addRing, advanceRingingTime, getAudibleTone } = createSimulatedRinger({
    clock,
    lifecycle,
    state,
  });
  const { notifier, findNextDueMs, fireDueOccurrences } = createSimulatedScheduler({
    clock,
    permissions,
    state,
    onFire: handleFire,
  });

  function handleFire(alarm: ScheduledAlarm, { occurrenceId, dueAtMs }: Firing): void {
    const isMissed = clock.getNowMs() - dueAtMs >= MISSED_THRESHOLD_MS;
    if (alarm.kind === "reminder") {
      if (!isMissed) onReminder(alarm);
      return;
    }
    addRing({
      id: occurrenceId,
      scheduledAlarmId: alarm.id,
      kind: alarm.kind,
      title: alarm.texts.title,
      dueAtMs,
      ringingMs: 0,
      status: isMissed ? "missed" : "ringing",
      stages: alarm.stages,
    });
  }

  function tick(): void {
    advanceRingingTime();
    fireDueOccurrences();
  }

  return { notifier, ringer, state, tick, findNextDueMs, getAudibleTone };
}
