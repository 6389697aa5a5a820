import { atom } from "jotai";
import { atomWithDefault } from "jotai/utils";

import { defineDocument } from "../core/storage/documents";
import { SECOND_MS } from "../core/time/units";
import type { DispatchWakeEvent } from "../core/wake/WakeEvent";
import { getShownSession, restoreWakeState } from "../core/wake/WakeState";
import { DEFAULT_MATH_SKILL, mathSkillSchema } from "../models/MathSkill";
import { EMPTY_WAKE_RECORD, wakeRecordSchema } from "../models/WakeRecord";
import { createStoredAtom } from "./storedAtom";

export const wakeRecordAtom = createStoredAtom(
  defineDocument("wake", wakeRecordSchema, EMPTY_WAKE_RECORD),
);

export const mathSkillAtom = createStoredAtom(
  defineDocument("mathSkill", mathSkillSchema, DEFAULT_MATH_SKILL),
);

/** Follows `wakeRecordAtom` only until the runner sets it, so a failed write rolls nothing back. */
export const wakeStateAtom = atomWithDefault((get) => restoreWakeState(get(wakeRecordAtom)));

export const wakeRunnerAtom = atom<{ dispatch: DispatchWakeEvent } | null>(null);

/** What the tap detector hears, from 0 to 1. */
export const microphoneLevelAtom = atom(0);

// The state changes with every tick, so components subscribe to its parts.
export const shownSessionAtom = atom((get) => getShownSession(get(wakeStateAtom)));
export const callStateAtom = atom((get) => get(wakeStateAtom).call);
export const sessionResultAtom = atom((get) => get(wakeStateAtom).result);
export const pendingProofsAtom = atom((get) => get(wakeStateAtom).pendingProofs);

/** The ringing time, rounded down to a second. */
export const roundedRingingMsAtom = atom(
  (get) => Math.floor(get(wakeStateAtom).ringingMs / SECOND_MS) * SECOND_MS,
);

/** Whether a ring is in progress or a get-up proof is still to come. */
export const hasPendingWakeAtom = atom((get) => {
  const { session, pendingProofs } = get(wakeStateAtom);
  return (session !== null && session.kind !== "practice") || pendingProofs.length > 0;
});
