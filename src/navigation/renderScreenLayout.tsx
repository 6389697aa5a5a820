import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { IsFocusedContext } from "../hooks/useIsScreenVisible";

function FocusProvider({ children }: { children: ReactNode }): ReactNode {
  return <IsFocusedContext value={useIsFocused()}>{children}</IsFocusedContext>;
}

/** Publishes a screen's focus to components that also render outside the navigator. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <FocusProvider>{children}</FocusProvider>;
}
