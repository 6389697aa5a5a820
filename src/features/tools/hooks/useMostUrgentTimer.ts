import { useAtomValue } from "jotai";

import { timerListAtom } from "../../../atoms/tools";
import { findMostUrgentTimer } from "../../../core/tools/timers";
import { useClockReading } from "../../../hooks/useClockReading";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import type { Timer } from "../../../models/Timer";

export function useMostUrgentTimer(): Timer | undefined {
  // A timer can finish while the screen is hidden, so the choice is made again when it returns.
  useIsScreenVisible();
  return findMostUrgentTimer(useAtomValue(timerListAtom), useClockReading());
}
