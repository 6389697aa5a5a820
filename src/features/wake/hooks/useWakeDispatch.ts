import { useStore } from "jotai";
import { useCallback } from "react";

import { wakeRunnerAtom } from "../../../atoms/wake";
import type { DispatchWakeEvent } from "../../../core/wake/WakeEvent";

export function useWakeDispatch(): DispatchWakeEvent {
  const store = useStore();
  return useCallback((event) => store.get(wakeRunnerAtom)?.dispatch(event), [store]);
}
