import type { PrayerConfig } from "../../../../models/PrayerConfig";
import type { LocationClock } from "../../hooks/useLocationClock";

export interface TodayProps extends LocationClock {
  config: PrayerConfig;
}
