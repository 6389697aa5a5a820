import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { prayerConfigAtom } from "../../../atoms/prayer";
import { timeZoneAtom } from "../../../atoms/system";
import type { AlarmCalendar } from "../../../core/scheduling/alarmOccurrences";
import { MINUTE_MS } from "../../../core/time/units";
import { useNowMs } from "../../../hooks/useNowMs";
import { createAlarmCalendar } from "../services/summarizeAlarm";

/** Returns the calendar as of the start of the current minute. */
export function useAlarmCalendar(): AlarmCalendar {
  const minuteStartMs = useNowMs(MINUTE_MS);
  const timeZone = useAtomValue(timeZoneAtom);
  const prayerConfig = useAtomValue(prayerConfigAtom);

  return useMemo(
    () => createAlarmCalendar(minuteStartMs, timeZone, prayerConfig),
    [minuteStartMs, timeZone, prayerConfig],
  );
}
