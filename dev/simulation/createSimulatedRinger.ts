import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import type { SoundStage } from "../../src/core/platform/Notifier";
import {
  type FiredOccurrence,
  LEASE_DURATION_MS,
  type Ringer,
} from "../../src/core/platform/Ringer";
import { getCurrentStage, getStageVolume } from "../../src/core/scheduling/soundStages";
import { createEmitter } from "./createEmitter";

const LOUDNESS_ORDER: SoundStage["loudness"][] = ["quiet", "loud", "maximum"];
const DUCKED_GAIN = 0.2;

interface Ring extends FiredOccurrence {
  stages: SoundStage[];
}

export interface RingerState {
  rings: Ring[];
}

export interface AudibleTone extends Pick<SoundStage, "soundName" | "loudness" | "vibration"> {
  volume: number;
}

interface RingerOptions extends Pick<AppDependencies, "clock" | "lifecycle"> {
  state: RingerState;
}

export interface SimulatedRinger {
  ringer: Ringer;
  /** Replaces a listed occurrence with the same id, unless that one is still ringing. */
  addRing: (ring: Ring) => void;
  advanceRingingTime: () => void;
  /** Returns the tone that native code would be playing now. */
  getAudibleTone: () => AudibleTone | null;
}

function getRingPriority({ kind, stages, ringingMs }: Ring): number {
  if (kind === "timer" || kind === "event") return -1;
  return LOUDNESS_ORDER.indexOf(getCurrentStage(stages, ringingMs).loudness);
}

/** Stands in for the native Ringer: it lists the fired occurrences, and holds the leases. */
export function createSimulatedRinger({ clock, lifecycle, state }: RingerOptions): SimulatedRinger {
  const changes = createEmitter<void>();
  const expiries = { leaseMs: 0, vibrationLeaseMs: 0, duckMs: 0 };
  let lastTick = { bootId: clock.getBootId(), monotonicMs: clock.getMonotonicMs() };

  function listRinging(): Ring[] {
    return state.rings.filter(({ status }) => status === "ringing");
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

  function addRing(ring: Ring): void {
    if (listRinging().some(({ id }) => id === ring.id)) return;
    advanceRingingTime();
    state.rings = [...state.rings.filter(({ id }) => id !== ring.id), ring];
    changes.emit();
  }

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
    ringer,
    addRing,
    advanceRingingTime,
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
