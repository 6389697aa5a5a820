import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` in a later, interruptible render, so that their screen appears first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
