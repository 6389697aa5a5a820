import type { IconName } from "../../../components/AppIcon";
import type { PrayerTimeName } from "../../../models/PrayerConfig";

export const PRAYER_ICONS: Record<PrayerTimeName, IconName> = {
  fajr: "weather-moonset",
  sunrise: "weather-sunset-up",
  dhuhr: "weather-sunny",
  asr: "sun-angle-outline",
  maghrib: "weather-sunset-down",
  isha: "weather-night",
};
