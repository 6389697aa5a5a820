import { atom } from "jotai";

/** Whether a screen that is dark in every theme is open. The system bars follow it. */
export const isDarkScreenOpenAtom = atom(false);
