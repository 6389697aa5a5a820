import { useAtomValue } from "jotai";
import type { ComponentType, ReactNode } from "react";

import { prayerConfigAtom } from "../../../atoms/prayer";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { PrayerSetupScreen } from "./PrayerSetupScreen";

/** Passes the stored config to `Component`, or shows the set-up screen while there is none. */
export function requirePrayerConfig(
  Component: ComponentType<{ config: PrayerConfig }>,
): ComponentType {
  return function PrayerConfigGuard(): ReactNode {
    const config = useAtomValue(prayerConfigAtom);
    return config === null ? <PrayerSetupScreen /> : <Component config={config} />;
  };
}
