import { useCallback, useRef } from "react";

/** Returns a function that runs `action` unless an earlier one is pending, as after a double tap. */
export function useRunExclusive(): (action: () => Promise<unknown>) => Promise<void> {
  const isPendingRef = useRef(false);

  return useCallback(async (action) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action();
    } finally {
      isPendingRef.current = false;
    }
  }, []);
}
