import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PickerRow } from "../../../../components/PickerRow";
import type { PrayerConfig } from "../../../../models/PrayerConfig";
import { usePrayerConfigActions } from "../../hooks/usePrayerConfigActions";
import { describeSuhoorOffset } from "../../services/prayerTexts";
import { SuhoorOffsetSheet } from "./SuhoorOffsetSheet";

export function SuhoorOffsetRow({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const { saveConfig } = usePrayerConfigActions();

  return (
    <PickerRow
      icon="silverware-fork-knife"
      title={t("prayerSettings.suhoorOffset")}
      description={describeSuhoorOffset(t, config.suhoorOffsetMin)}
      onChange={(suhoorOffsetMin: number) => saveConfig({ ...config, suhoorOffsetMin })}
      renderPicker={(saveOffset, closeSheet) => (
        <SuhoorOffsetSheet config={config} onSave={saveOffset} onClose={closeSheet} />
      )}
    />
  );
}
