import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { Section } from "../../../components/Section";
import { ToggleRow } from "../../../components/ToggleRow";
import { useSettings } from "../../../hooks/useSettings";
import { THEME_DEFINITIONS } from "../../../theme/themeDefinitions";
import { AccessRow } from "../../premium";
import { EraseRow } from "../components/EraseRow";
import { NameField } from "../components/NameField";
import { OfflineCallsRow } from "../components/PrivacySummary";
import { RegionSection } from "../components/RegionSection";

export function SettingsOverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [settings, saveSettings] = useSettings();

  return (
    <Screen title={t("tabs.Settings")}>
      <ScrollContent>
        <NameField />
        <Section>
          <AccessRow />
          <ListRow
            icon="palette-outline"
            title={t("settings.theme")}
            description={t(`themes.${THEME_DEFINITIONS[settings.themeId].name}`)}
            onPress={() => navigation.navigate("Appearance")}
          />
        </Section>
        <RegionSection />
        <Section title={t("alarmForm.wakeSection")}>
          <ListRow
            icon="shield-moon-outline"
            title={t("diagnostics.title")}
            onPress={() => navigation.navigate("AlarmDiagnostics")}
          />
          <ToggleRow
            icon="vibrate"
            title={t("settings.strongAlerts")}
            description={t("settings.strongAlertsDescription")}
            value={settings.strongAlerts}
            onChange={(strongAlerts) => saveSettings({ strongAlerts })}
          />
          <OfflineCallsRow />
        </Section>
        <Section>
          <ListRow
            icon="lock-outline"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="script-text-outline"
            title={t("settings.credits")}
            onPress={() => navigation.navigate("Credits")}
          />
          <EraseRow />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
