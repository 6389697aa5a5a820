import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import type { HighLatitudeRuleId } from "../../../models/PrayerConfig";
import { ESTIMATE_MARK } from "../services/prayerTexts";

export function EstimateNote({ ruleId }: { ruleId: HighLatitudeRuleId }): ReactNode {
  const { t } = useTranslation();
  const rule = t(`prayerSettings.highLatitudeRules.${ruleId}`);

  return (
    <AppText variant="bodySmall" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
      {`${ESTIMATE_MARK} ${t("prayer.estimateNote", { rule })}`}
    </AppText>
  );
}
