import { useCallback, useEffect } from "react";

import { historyRevisionAtom } from "../../../atoms/progress";
import { type AsyncData, useAsyncData } from "../../../hooks/useAsyncData";
import { useServices } from "../../../hooks/useServices";
import type { HistoryServices } from "../services/morningHistory";

/** Runs `loadData`, which must be memoized, and runs it again whenever the history changes. */
export function useHistoryQuery<T>(
  loadData: (services: HistoryServices) => Promise<T>,
): AsyncData<T> {
  const services = useServices();
  const query = useAsyncData(useCallback(() => loadData(services), [loadData, services]));

  useEffect(() => services.store.sub(historyRevisionAtom, query.retry), [query.retry, services]);

  return query;
}
