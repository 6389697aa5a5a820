import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import type { Notifier, Occurrence, ScheduledAlarm } from "../../src/core/platform/Notifier";
import { isPremature } from "../../src/core/scheduling/lastRing";
import { getDueMs } from "./getDueMs";

export interface Firing {
  occurrenceId: string;
  dueAtMs: number;
  /** The clock was afterward set back to before it, so its occurrence can fire again. */
  isRevoked: boolean;
}

export interface SchedulerState {
  alarmsById: Record<string, ScheduledAlarm>;
  /** From the first to the last. */
  firings: Firing[];
}

interface SchedulerOptions extends Pick<AppDependencies, "clock" | "permissions"> {
  state: SchedulerState;
  onFire: (alarm: ScheduledAlarm, firing: Firing) => void;
}

export interface SimulatedScheduler {
  notifier: Notifier;
  fireDueOccurrences: () => void;
  findNextDueMs: () => number | null;
}

/** Stands in for the native Notifier: it stores alarms, and fires each occurrence when it is due. */
export function createSimulatedScheduler(options: SchedulerOptions): SimulatedScheduler {
  const { clock, permissions, state, onFire } = options;

  /** A timer follows the monotonic clock, so setting the wall clock back leaves it in the past. */
  function isStillDue({ occurrenceId }: Firing): boolean {
    const occurrence = Object.values(state.alarmsById)
      .flatMap(({ occurrences }) => occurrences)
      .find(({ id }) => id === occurrenceId);
    return occurrence !== undefined && getDueMs(occurrence, clock) <= clock.getNowMs();
  }

  function revokePrematureFirings(): void {
    for (const firing of state.firings) {
      firing.isRevoked ||= isPremature(firing, clock.getNowMs()) && !isStillDue(firing);
    }
  }

  function findPendingOccurrence(alarm: ScheduledAlarm): Occurrence | undefined {
    return alarm.occurrences.find(({ id }) =>
      state.firings.every(({ occurrenceId, isRevoked }) => isRevoked || occurrenceId !== id),
    );
  }

  function fireAlarm(alarm: ScheduledAlarm): void {
    const occurrence = findPendingOccurrence(alarm);
    if (occurrence === undefined) return;
    const dueAtMs = getDueMs(occurrence, clock);
    if (dueAtMs > clock.getNowMs()) return;

    const firing = { occurrenceId: occurrence.id, dueAtMs, isRevoked: false };
    state.firings.push(firing);
    onFire(alarm, firing);
    fireAlarm(alarm);
  }

  function removeAlarm(id: string): void {
    revokePrematureFirings();
    const alarm = state.alarmsById[id];
    if (alarm) fireAlarm(alarm);
    delete state.alarmsById[id];
  }

  return {
    notifier: {
      async schedule(alarm) {
        removeAlarm(alarm.id);
        state.alarmsById[alarm.id] = alarm;
      },
      cancel: async (id) => removeAlarm(id),
      listScheduledIds: async () => Object.keys(state.alarmsById),
      async requestPermission() {
        const statuses = [
          await permissions.request("notifications"),
          await permissions.request("exactAlarms"),
        ];
        return statuses.every((status) => status === "granted");
      },
    },
    fireDueOccurrences() {
      revokePrematureFirings();
      Object.values(state.alarmsById).forEach(fireAlarm);
    },
    findNextDueMs() {
      revokePrematureFirings();
      const dueTimesMs = Object.values(state.alarmsById)
        .flatMap((alarm) => findPendingOccurrence(alarm) ?? [])
        .map((occurrence) => getDueMs(occurrence, clock));
      return dueTimesMs.length > 0 ? Math.min(...dueTimesMs) : null;
    },
  };
}
