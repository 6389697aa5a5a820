import { alarmsFeature } from "../features/alarms";
import { collectionFeature } from "../features/collection";
import { diagnosticsFeature } from "../features/diagnostics";
import type { Feature } from "../features/Feature";
import { onboardingFeature } from "../features/onboarding";
import { prayerFeature } from "../features/prayer";
import { premiumFeature } from "../features/premium";
import { profilesFeature } from "../features/profiles";
import { settingsFeature } from "../features/settings";
import { toolsFeature } from "../features/tools";
import { wakeFeature } from "../features/wake";

/** When several overlays are due, the earliest feature's is shown. */
export const FEATURES: Feature[] = [
  wakeFeature,
  alarmsFeature,
  collectionFeature,
  prayerFeature,
  toolsFeature,
  profilesFeature,
  premiumFeature,
  diagnosticsFeature,
  settingsFeature,
  onboardingFeature,
];
