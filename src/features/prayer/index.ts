import { prayerConfigAtom, prayerLogAtom } from "../../atoms/prayer";
import type { Feature } from "../Feature";
import { PrayerCalibrationScreen } from "./screens/PrayerCalibrationScreen";
import { PrayerCoordinatesScreen } from "./screens/PrayerCoordinatesScreen";
import { PrayerLocationScreen } from "./screens/PrayerLocationScreen";
import { PrayerMonthScreen } from "./screens/PrayerMonthScreen";
import { PrayerSettingsScreen } from "./screens/PrayerSettingsScreen";
import { PrayerTodayScreen } from "./screens/PrayerTodayScreen";
import { PrayerTrackerScreen } from "./screens/PrayerTrackerScreen";
import { requirePrayerConfig } from "./screens/requirePrayerConfig";
import { planPrayerReminders } from "./services/planPrayerReminders";

export const prayerFeature: Feature = {
  tabScreens: { Prayer: requirePrayerConfig(PrayerTodayScreen) },
  stackScreens: {
    PrayerLocation: PrayerLocationScreen,
    PrayerCoordinates: PrayerCoordinatesScreen,
    PrayerSettings: requirePrayerConfig(PrayerSettingsScreen),
    PrayerCalibration: requirePrayerConfig(PrayerCalibrationScreen),
    PrayerMonth: requirePrayerConfig(PrayerMonthScreen),
    PrayerTracker: requirePrayerConfig(PrayerTrackerScreen),
  },
  storedAtoms: [prayerConfigAtom, prayerLogAtom],
  scheduleSources: [
    {
      name: "prayer",
      inputs: [prayerConfigAtom],
      plan: (get, context) => planPrayerReminders(get(prayerConfigAtom), context),
    },
  ],
};
