import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { alarmListAtom } from "../../../atoms/alarms";
import type { PlanningWindow } from "../../../core/scheduling/planningWindow";
import { summarizeAlarms } from "../services/summarizeAlarm";
import { useAlarmCalendar } from "./useAlarmCalendar";

export function useAlarmSummaries(): ReturnType<typeof summarizeAlarms> & {
  window: PlanningWindow;
} {
  const alarms = useAtomValue(alarmListAtom);
  const calendar = useAlarmCalendar();
  return useMemo(
    () => ({ ...summarizeAlarms(alarms, calendar), window: calendar.window }),
    [alarms, calendar],
  );
}

export function useNextRingMs(): number | null {
  return useAlarmSummaries().earliest?.nextRing?.epochMs ?? null;
}
