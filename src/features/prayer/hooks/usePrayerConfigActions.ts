import { useTranslation } from "react-i18next";

import { prayerConfigAtom } from "../../../atoms/prayer";
import type { Services } from "../../../atoms/Services";
import { createPrayerConfig } from "../../../core/prayer/createPrayerConfig";
import { changePrayerLocation } from "../../../core/prayer/updatePrayerConfig";
import { useRunAction } from "../../../hooks/useRunAction";
import { useRunUndoableAction } from "../../../hooks/useRunUndoableAction";
import { useServices } from "../../../hooks/useServices";
import type { PrayerConfig, PrayerLocation } from "../../../models/PrayerConfig";
import { listAdjustedTimeNames } from "../services/listAdjustedTimeNames";

/** Each action resolves with whether it saved. One that clears the mosque offsets offers undo. */
interface PrayerConfigActions {
  saveConfig: (config: PrayerConfig) => Promise<boolean>;
  saveLocation: (location: PrayerLocation) => Promise<boolean>;
}

function hasOffsets(config: PrayerConfig): boolean {
  return listAdjustedTimeNames(config).length > 0;
}

/** Keeps the reminders and the suhoor offset, which the user may have changed since `previous`. */
function restoreCalculation(previous: PrayerConfig, current: PrayerConfig | null): PrayerConfig {
  const { reminders, suhoorOffsetMin } = current ?? previous;
  return { ...previous, reminders, suhoorOffsetMin };
}

export function usePrayerConfigActions(): PrayerConfigActions {
  const { t } = useTranslation();
  const { store } = useServices();
  const runAction = useRunAction();
  const runUndoableAction = useRunUndoableAction();

  function saveConfig(config: PrayerConfig): Promise<boolean> {
    const previous = store.get(prayerConfigAtom);
    const writeConfig = (services: Services): Promise<void> =>
      prayerConfigAtom.update(services, () => config);
    const clearsOffsets = previous !== null && hasOffsets(previous) && !hasOffsets(config);
    if (!clearsOffsets) return runAction(writeConfig);

    return runUndoableAction({
      apply: writeConfig,
      undo: (services) =>
        prayerConfigAtom.update(services, (current) => restoreCalculation(previous, current)),
      confirmationText: t("prayerCalibration.cleared"),
    });
  }

  function saveLocation(location: PrayerLocation): Promise<boolean> {
    const config = store.get(prayerConfigAtom);
    return saveConfig(
      config === null ? createPrayerConfig(location) : changePrayerLocation(config, location),
    );
  }

  return { saveConfig, saveLocation };
}
