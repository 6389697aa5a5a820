import { useEffect, useReducer, useState } from "react";

import { useServices } from "./useServices";

export interface AsyncData<T> {
  /** Null until the first result, and after a failure. It keeps its value during a reload. */
  data: T | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Runs `loadData`, which must be memoized, whenever it changes. Outdated results are ignored. */
export function useAsyncData<T>(loadData: () => Promise<T>): AsyncData<T> {
  const { logError } = useServices();
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<Omit<AsyncData<T>, "retry">>({
    data: null,
    hasFailed: false,
  });

  useEffect(() => {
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
  }, [loadData, logError, retryCount]);

  return { ...result, retry };
}
