import { atom } from "jotai";

import type { FiredOccurrence } from "../core/platform/Ringer";
import { defineCollection } from "../core/storage/documents";
import { alarmSchema } from "../models/Alarm";
import { createStoredAtom } from "./storedAtom";

export const alarmListAtom = createStoredAtom(defineCollection("alarms", alarmSchema));

/** Occurrences that fell due while the phone was off, until the user dismisses them. */
export const missedOccurrencesAtom = atom<FiredOccurrence[]>([]);
