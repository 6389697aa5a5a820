import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { Section } from "../../../components/Section";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { CalculationSection } from "../components/settings/CalculationSection";
import { HijriAdjustmentRow } from "../components/settings/HijriAdjustmentRow";
import { ReminderSection } from "../components/settings/ReminderSection";
import { SuhoorOffsetRow } from "../components/settings/SuhoorOffsetRow";

export function PrayerSettingsScreen({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t("prayerSettings.title")}>
      <ScrollContent>
        <CalculationSection config={config} />
        <Section>
          <SuhoorOffsetRow config={config} />
          <HijriAdjustmentRow config={config} />
        </Section>
        <ReminderSection config={config} />
      </ScrollContent>
    </Screen>
  );
}
