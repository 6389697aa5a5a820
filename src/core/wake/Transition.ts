import type { LocaleTag } from "@wakeline/common/locales/locales";

import type { Alarm } from "../../models/Alarm";
import type { MathSkill } from "../../models/MathSkill";
import type { Morning } from "../../models/Morning";
import type { CallTest } from "../../models/WakeRecord";
import type { CallState, WakeState } from "./WakeState";

/** The interval of the `tick` event, which drives every timeout of the reducer. */
export const TICK_INTERVAL_MS = 500;

/** A snapshot of everything outside the wake state, taken for each event. */
export interface WakeContext {
  nowMs: number;
  monotonicMs: number;
  bootId: string;
  timeZone: string;
  /** Determines every random choice of this event. */
  seed: number;
  isForeground: boolean;
  alarms: Alarm[];
  callLocale: LocaleTag;
  lastMorning: Morning | null;
  mathSkill: MathSkill;
}

export interface CallSetup {
  kind: CallState["kind"];
  test: CallTest;
  isFajr: boolean;
  /** The first turn of a recorded call. `handover` continues a live call. */
  opening: "greeting" | "handover" | "giveUp";
}

export type CallEffect =
  /** Replaces any call in progress. */
  | { type: "startCall"; setup: CallSetup }
  | { type: "playTurn" }
  | { type: "listenForReply" }
  | { type: "submitAnswer"; text: string }
  | { type: "closeCall" };

export type WakeEffect =
  | CallEffect
  | { type: "renewLease"; occurrenceId: string }
  | { type: "releaseLease" }
  | { type: "checkMicrophone" }
  | { type: "startTapDetector" }
  | { type: "stopTapDetector" }
  /** Writes the `WakeRecord`, stops its ended occurrences and saves its unsaved mornings. */
  | { type: "commitRecord" }
  | { type: "syncSchedule" }
  | { type: "countLiveCall"; serverCallCount: number }
  | { type: "saveMathSkill"; mathSkill: MathSkill };

export interface Transition {
  state: WakeState;
  effects: WakeEffect[];
}

export function createTransition(state: WakeState, ...effects: WakeEffect[]): Transition {
  return { state, effects };
}
