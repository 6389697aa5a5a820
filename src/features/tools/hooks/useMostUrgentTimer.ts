import { useAtomValue } from "jotai";

import { timerListAtom } from "../../../atoms/tools";
import { readClock } from "../../../core/time/readClock";
import { findMostUrgentTimer } from "../../../core/tools/timers";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useServices } from "../../../hooks/useServices";
import type { Timer } from "../../../models/Timer";

export function useMostUrgentTimer(): Timer | undefined {
  const { clock } = useServices();
  // A timer can finish while the screen is hidden, so the choice is made again when it returns.
  useIsScreenVisible();
  return findMostUrgentTimer(useAtomValue(timerListAtom), readClock(clock));
}
