import { useEffect } from "react";

import { isDarkScreenOpenAtom } from "../atoms/display";
import { useServices } from "./useServices";

/** Matches the status and navigation bars to an always-dark screen, while it is mounted. */
export function useDarkSystemBars(): void {
  const { store } = useServices();

  useEffect(() => {
    store.set(isDarkScreenOpenAtom, true);
    return () => store.set(isDarkScreenOpenAtom, false);
  }, [store]);
}
