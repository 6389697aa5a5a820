import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../../components/ListRow";
import type { PrayerConfig } from "../../../../models/PrayerConfig";
import { usePrayerConfigActions } from "../../hooks/usePrayerConfigActions";
import { describeSuhoorOffset } from "../../services/prayerTexts";
import { SuhoorOffsetSheet } from "./SuhoorOffsetSheet";

export function SuhoorOffsetRow({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const { saveConfig } = usePrayerConfigActions();
  const [isOpen, setIsOpen] = useState(false);

  function saveOffset(suhoorOffsetMin: number): void {
    setIsOpen(false);
    void saveConfig({ ...config, suhoorOffsetMin });
  }

  return (
    <>
      <ListRow
        icon="silverware-fork-knife"
        title={t("prayerSettings.suhoorOffset")}
        description={describeSuhoorOffset(t, config.suhoorOffsetMin)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SuhoorOffsetSheet config={config} onSave={saveOffset} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
