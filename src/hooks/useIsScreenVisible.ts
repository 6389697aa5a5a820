import { useAtomValue } from "jotai";
import { createContext, useContext } from "react";

import { isForegroundAtom } from "../atoms/system";

/** True inside the navigator while a ring screen covers it. */
export const IsCoveredContext = createContext(false);

export const IsFocusedContext = createContext(true);

/** Whether the calling component's screen is focused, uncovered and in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useAtomValue(isForegroundAtom);
  const isFocused = useContext(IsFocusedContext);
  const isCovered = useContext(IsCoveredContext);
  return isForeground && isFocused && !isCovered;
}
