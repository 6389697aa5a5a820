import { atom } from "jotai";
import { z } from "zod";

import type { FiredOccurrence } from "../core/platform/Ringer";
import { defineCollection, defineDocument } from "../core/storage/documents";
import { habitSchema } from "../models/Habit";
import { oneOffEventSchema } from "../models/OneOffEvent";
import { INITIAL_STOPWATCH, stopwatchSchema } from "../models/Stopwatch";
import { timerSchema } from "../models/Timer";
import { createStoredAtom } from "./storedAtom";

const DEFAULT_BEDSIDE_BRIGHTNESS = 0.7;

/** Ordered from the least to the most recently added timer. */
export const timerListAtom = createStoredAtom(defineCollection("timers", timerSchema));

export const eventListAtom = createStoredAtom(defineCollection("events", oneOffEventSchema));

export const habitListAtom = createStoredAtom(defineCollection("habits", habitSchema));

export const stopwatchRecordAtom = createStoredAtom(
  defineDocument("stopwatch", stopwatchSchema, INITIAL_STOPWATCH),
);

export const bedsideBrightnessAtom = createStoredAtom(
  defineDocument("bedsideBrightness", z.number().positive().max(1), DEFAULT_BEDSIDE_BRIGHTNESS),
);

/** The fired timers and events that are still ringing. */
export const ringingToolOccurrencesAtom = atom<FiredOccurrence[]>([]);
