import { atom } from "jotai";

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const snackbarMessageAtom = atom<SnackbarMessage | null>(null);
