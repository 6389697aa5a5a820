import { atom } from "jotai";
import { useEffect } from "react";

import { useServices } from "./useServices";

// A ring can cover the bedside clock, so more than one component may keep the screen on.
const referenceCountAtom = atom(0);

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { display, store } = useServices();

  useEffect(() => {
    function addReferences(count: number): void {
      store.set(referenceCountAtom, (total) => total + count);
      display.setKeepAwake(store.get(referenceCountAtom) > 0);
    }

    addReferences(1);
    return () => addReferences(-1);
  }, [display, store]);
}
