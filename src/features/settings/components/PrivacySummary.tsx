import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { Section } from "../../../components/Section";
import { ToggleRow } from "../../../components/ToggleRow";
import { useSettings } from "../../../hooks/useSettings";

export function OfflineCallsRow(): ReactNode {
  const { t } = useTranslation();
  const [settings, saveSettings] = useSettings();

  return (
    <ToggleRow
      icon="cloud-off-outline"
      title={t("privacy.keepOffline")}
      description={t("privacy.keepOfflineDescription")}
      value={settings.keepCallsOffline}
      onChange={(keepCallsOffline) => saveSettings({ keepCallsOffline })}
    />
  );
}

export function PrivacySummary(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Section>
        <ListRow
          icon="phone-outgoing-outline"
          title={t("privacy.callTitle")}
          description={t("privacy.call")}
        />
        <OfflineCallsRow />
      </Section>
      <Section>
        <ListRow
          icon="key-outline"
          title={t("privacy.accessTitle")}
          description={t("privacy.access")}
        />
        <ListRow
          icon="cellphone-lock"
          title={t("privacy.localTitle")}
          description={t("privacy.local")}
        />
      </Section>
    </>
  );
}
