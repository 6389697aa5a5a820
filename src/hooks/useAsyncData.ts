import { useEffect, useReducer, useState } from "react";

import { useServices } from "./useServices";

export interface AsyncData<T> {
  /** Null until the first result, and after a failure. It keeps its value during a reload. */
  data: T | null;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Runs `loadData`, which must be memoized, whenever it changes or `isEnabled` becomes true.
 * Outdated results are ignored.
 */
export function useAsyncData<T>(
  loadData: () => Promise<T>,
  { isEnabled } = { isEnabled: true },
): AsyncData<T> {
  const { logError } = useServices();
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<Omit<AsyncData<T>, "retry">>({
    data: null,
    hasFailed: false,
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    loadData().then(
      (data) => {
        if (isCurrent) setResult({ data, hasFailed: false });
      },
      (error: unknown) => {
        logError("Loading a screen's data failed", error);
        if (isCurrent) setResult({ data: null, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [isEnabled, loadData, logError, retryCount]);

  return { ...result, retry };
}
