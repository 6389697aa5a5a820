import { useAtomValue } from "jotai";

import { timeZoneAtom } from "../../../atoms/system";
import { createPlanningWindow, type PlanningWindow } from "../../../core/scheduling/planningWindow";
import { MINUTE_MS } from "../../../core/time/units";
import { useNowMs } from "../../../hooks/useNowMs";

/** A week holds the next occurrence of every habit. */
const DAY_COUNT = 7;

/** Returns the calendar from now on, and re-renders each minute. */
export function useUpcomingWindow(): PlanningWindow {
  return createPlanningWindow(useNowMs(MINUTE_MS), useAtomValue(timeZoneAtom), DAY_COUNT);
}
