import type { Clock } from "../../src/core/platform/Clock";
import type {
  Notifier,
  Occurrence,
  ScheduledAlarm,
  SoundStage,
} from "../../src/core/platform/Notifier";
import type { Permissions } from "../../src/core/platform/Permissions";
import {
  type FiredOccurrence,
  LEASE_DURATION_MS,
  type Ringer,
} from "../../src/core/platform/Ringer";
import type { AppLifecycle } from "../../src/core/platform/system";
import { getOccurrenceEpochMs } from "../../src/core/scheduling/alarmOccurrences";
import { getCurrentStage, getStageVolume } from "../../src/core/scheduling/soundStages";
import { HOUR_MS } from "../../src/core/time/units";
import { createEmitter } from "./createEmitter";

const LOUDNESS_ORDER: SoundStage["loudness"][] = ["quiet", "loud", "maximum"];
const DUCKED_GAIN = 0.2;

interface Ring extends FiredOccurrence {
  stages: SoundStage[];
}

/** What the native side keeps on disk. */
export interface AlarmSystemState {
  alarmsById: Record<string, ScheduledAlarm>;
  rings: Ring[];
  firedIds: string[];
}

export interface AudibleTone extends Pick<SoundStage, "soundName" | "loudness" | "vibration"> {
  volume: number;
}

interface AlarmSystemOptions {
  clock: Clock;
  lifecycle: AppLifecycle;
  permissions: Permissions;
  onReminder: (reminder: ScheduledAlarm) => void;
  state?: AlarmSystemState;
}

export interface SimulatedAlarmSystem {
  notifier: Notifier;
  ringer: Ringer;
  state: AlarmSystemState;
  /** Advances the ringing time and fires what is due. The host calls it periodically. */
  tick(): void;
  findNextDueMs(): number | null;
  /** Returns the tone that native code would be playing now. */
  getAudibleTone(): AudibleTone | null;
}

export function getDueMs(occurrence: Occurrence, clock: Clock): number {
  const deadline = "epochMs" in occurrence ? occurrence.monotonicDeadline : undefined;
  if (deadline?.bootId !== clock.getBootId())
    return getOccurrenceEpochMs(occurrence, clock.getTimeZone());
  return clock.getNowMs() + deadline.monotonicMs - clock.getMonotonicMs();
}

function getRingPriority({ kind, stages, ringingMs }: Ring): number {
  if (kind === "timer" || kind === "event") return -1;
  return LOUDNESS_ORDER.indexOf(getCurrentStage(stages, ringingMs).loudness);
}

/** Stands in for the native Notifier and Ringer, in the browser preview and in tests. */
export function createSimulatedAlarmSystem(options: AlarmSystemOptions): SimulatedAlarmSystem {
  const { clock, lifecycle, permissions, onReminder } = options;
  const state = options.state ?? { alarmsById: {}, rings: [], firedIds: [] };
  const changes = createEmitter<void>();
  const expiries = { leaseMs: 0, vibrationLeaseMs: 0, duckMs: 0 };
  let lastTick = { bootId: clock.getBootId(), monotonicMs: clock.getMonotonicMs() };

  function listRinging(): Ring[] {
    return state.rings.filter(({ status }) => status === "ringing");
  }

  function findPendingOccurrence(alarm: ScheduledAlarm): Occurrence | undefined {
    return alarm.occurrences.find(({ id }) => !state.firedIds.includes(id));
  }

  function fireDueOccurrences(alarm: ScheduledAlarm): void {
    const occurrence = findPendingOccurrence(alarm);
    if (occurrence === undefined) return;
    const dueAtMs = getDueMs(occurrence, clock);
    if (dueAtMs > clock.getNowMs()) return;

    state.firedIds.push(occurrence.id);
    const status = clock.getNowMs() - dueAtMs < HOUR_MS ? "ringing" : "missed";
    const { id: scheduledAlarmId, kind, stages, texts } = alarm;
    if (kind !== "reminder") {
      state.rings.push({
        id: occurrence.id,
        scheduledAlarmId,
        kind,
        title: texts.title,
        dueAtMs,
        ringingMs: 0,
        status,
        stages,
      });
      changes.emit();
    } else if (status === "ringing") {
      onReminder(alarm);
    }
    fireDueOccurrences(alarm);
  }

  function advanceRingingTime(): void {
    const thisTick = { bootId: clock.getBootId(), monotonicMs: clock.getMonotonicMs() };
    if (thisTick.bootId === lastTick.bootId) {
      for (const ring of listRinging())
        ring.ringingMs += thisTick.monotonicMs - lastTick.monotonicMs;
    } else {
      Object.assign(expiries, { leaseMs: 0, vibrationLeaseMs: 0, duckMs: 0 });
    }
    lastTick = thisTick;
  }

  function tick(): void {
    advanceRingingTime();
    Object.values(state.alarmsById).forEach(fireDueOccurrences);
  }

  function removeAlarm(id: string): void {
    advanceRingingTime();
    const alarm = state.alarmsById[id];
    if (alarm) fireDueOccurrences(alarm);
    delete state.alarmsById[id];
  }

  const notifier: Notifier = {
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
  };

  const ringer: Ringer = {
    async listFiredOccurrences() {
      advanceRingingTime();
      return state.rings.map(({ stages, ...occurrence }) => occurrence);
    },
    addFiredListener: changes.addListener,
    async renewLease(occurrenceId) {
      const isGranted =
        lifecycle.isForeground() && listRinging().some(({ id }) => id === occurrenceId);
      if (isGranted) expiries.leaseMs = clock.getMonotonicMs() + LEASE_DURATION_MS;
      return isGranted;
    },
    async releaseLease() {
      expiries.leaseMs = 0;
    },
    async renewVibrationLease() {
      expiries.vibrationLeaseMs = clock.getMonotonicMs() + LEASE_DURATION_MS;
    },
    async duckTone(durationMs) {
      expiries.duckMs = clock.getMonotonicMs() + durationMs;
    },
    async stopRinging(occurrenceId) {
      if (!state.rings.some(({ id }) => id === occurrenceId)) return;
      state.rings = state.rings.filter(({ id }) => id !== occurrenceId);
      if (listRinging().length === 0) expiries.leaseMs = 0;
      changes.emit();
    },
  };

  return {
    notifier,
    ringer,
    state,
    tick,
    findNextDueMs() {
      const pending = Object.values(state.alarmsById).flatMap(
        (alarm) => findPendingOccurrence(alarm) ?? [],
      );
      return pending.length > 0
        ? Math.min(...pending.map((occurrence) => getDueMs(occurrence, clock)))
        : null;
    },
    getAudibleTone() {
      advanceRingingTime();
      const nowMs = clock.getMonotonicMs();
      const [ring] = listRinging().sort(
        (left, right) => getRingPriority(right) - getRingPriority(left),
      );
      if (ring === undefined || nowMs < expiries.leaseMs) return null;

      const stage = getCurrentStage(ring.stages, ring.ringingMs);
      return {
        soundName: stage.soundName,
        loudness: stage.loudness,
        vibration: nowMs < expiries.vibrationLeaseMs ? "none" : stage.vibration,
        volume: getStageVolume(stage, ring.ringingMs) * (nowMs < expiries.duckMs ? DUCKED_GAIN : 1),
      };
    },
  };
}
