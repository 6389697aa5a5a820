import { useAtomValue } from "jotai";
import { useEffect, useReducer, useState } from "react";

import { historyRevisionAtom } from "../../../atoms/progress";
import { useServices } from "../../../hooks/useServices";
import type { HistoryServices } from "../services/morningHistory";

export interface HistoryQuery<T> {
  /** Null until the first result, and after a failure. It keeps its value during a reload. */
  data: T | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Runs `loadData`, which must be memoized, and runs it again whenever the history changes. */
export function useHistoryQuery<T>(
  loadData: (services: HistoryServices) => Promise<T>,
): HistoryQuery<T> {
  const services = useServices();
  const revision = useAtomValue(historyRevisionAtom);
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<Omit<HistoryQuery<T>, "retry">>({
    data: null,
    hasFailed: false,
  });

  useEffect(() => {
    let isCurrent = true;
    loadData(services).then(
      (data) => {
        if (isCurrent) setResult({ data, hasFailed: false });
      },
      (error: unknown) => {
        services.logError("Reading the history failed", error);
        if (isCurrent) setResult({ data: null, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, retryCount, revision, services]);

  return { ...result, retry };
}
