import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Option } from "../../../../components/RadioRow";
import { SelectRow } from "../../../../components/SelectRow";
import { isolateSignedNumbers } from "../../../../core/i18n/isolateSignedNumbers";
import { getHijriDate } from "../../../../core/prayer/hijriDate";
import { MAX_HIJRI_ADJUSTMENT_DAYS, type PrayerConfig } from "../../../../models/PrayerConfig";
import { useLocationClock } from "../../hooks/useLocationClock";
import { usePrayerConfigActions } from "../../hooks/usePrayerConfigActions";
import { formatHijriDate, formatOffset } from "../../services/prayerTexts";

const ADJUSTMENTS_DAYS = Array.from(
  { length: 2 * MAX_HIJRI_ADJUSTMENT_DAYS + 1 },
  (_, index) => index - MAX_HIJRI_ADJUSTMENT_DAYS,
);

/** Offers each adjustment as the Hijri date that it gives today. */
export function HijriAdjustmentRow({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocationClock(config);
  const { saveConfig } = usePrayerConfigActions();

  function createOption(value: number): Option<number> {
    const date = formatHijriDate(t, getHijriDate({ ...config, hijriAdjustmentDays: value }, today));
    const offset = isolateSignedNumbers(formatOffset(t, value, "days"));
    return { value, label: value === 0 ? date : `${date} (${offset})` };
  }

  return (
    <SelectRow
      icon="moon-waning-crescent"
      title={t("prayerSettings.hijriDate")}
      options={ADJUSTMENTS_DAYS.map(createOption)}
      value={config.hijriAdjustmentDays}
      onChange={(hijriAdjustmentDays) => saveConfig({ ...config, hijriAdjustmentDays })}
    />
  );
}
