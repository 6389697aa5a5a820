import { atom } from "jotai";

export const hasScheduleFailedAtom = atom(false);
