import { atom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { Vibration } from "react-native";

import { userSettingsAtom } from "../../../atoms/settings";
import { wakeStateAtom } from "../../../atoms/wake";
import { getAppVibration } from "../../../core/wake/sessionRules";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useServices } from "../../../hooks/useServices";

const VIBRATION_PULSES = {
  normal: { durationMs: 500, intervalMs: 2_000 },
  strong: { durationMs: 900, intervalMs: 1_200 },
};

const appVibrationAtom = atom((get) => getAppVibration(get(wakeStateAtom), get(userSettingsAtom)));

/** Vibrates in place of native code. Each pulse is separate, so none outlives a crash. */
export function useRingVibration(): void {
  const { logError, ringer } = useServices();
  const vibration = useAtomValue(appVibrationAtom);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible || vibration === "none") return undefined;
    const { durationMs, intervalMs } = VIBRATION_PULSES[vibration];

    function vibrateOnce(): void {
      Vibration.vibrate(durationMs);
      ringer
        .renewVibrationLease()
        .catch((error: unknown) => logError("renewVibrationLease failed", error));
    }

    vibrateOnce();
    const timer = setInterval(vibrateOnce, intervalMs);
    return () => {
      clearInterval(timer);
      Vibration.cancel();
    };
  }, [isVisible, logError, ringer, vibration]);
}
