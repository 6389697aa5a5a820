import { MINUTE_MS } from "../../../core/time/units";
import { toLocalDate } from "../../../core/time/zonedTime";
import { useNowMs } from "../../../hooks/useNowMs";
import type { PrayerConfig } from "../../../models/PrayerConfig";

export interface LocationClock {
  nowMs: number;
  /** The date at the prayer location, which can differ from the phone's. */
  today: string;
}

/** Re-renders every minute while the screen is visible. */
export function useLocationClock({ location }: PrayerConfig): LocationClock {
  const nowMs = useNowMs(MINUTE_MS);
  return { nowMs, today: toLocalDate(nowMs, location.timeZone) };
}
