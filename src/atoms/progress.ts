import { atom } from "jotai";

import { getClockTier } from "../core/progress/clockTiers";
import { getLevel } from "../core/progress/levels";
import { defineDocument } from "../core/storage/documents";
import { INITIAL_PROGRESS, progressSchema } from "../models/Progress";
import { createStoredAtom } from "./storedAtom";

export const progressAtom = createStoredAtom(
  defineDocument("progress", progressSchema, INITIAL_PROGRESS),
);

export const levelAtom = atom((get) => getLevel(get(progressAtom).xp));
export const clockTierAtom = atom((get) => getClockTier(get(progressAtom).awakeMorningCount));
export const equipmentAtom = atom((get) => get(progressAtom).equipped);
export const lastMorningAtom = atom((get) => get(progressAtom).lastMorning);

/** Increases whenever the history gains a morning or a star. */
export const historyRevisionAtom = atom((get) => {
  const { morningCount, xp } = get(progressAtom);
  return morningCount + xp;
});

export const hasMorningSaveFailedAtom = atom(false);
