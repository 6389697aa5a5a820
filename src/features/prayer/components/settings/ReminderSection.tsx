import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "../../../../components/Section";
import { ToggleRow } from "../../../../components/ToggleRow";
import { useRequestNotifications } from "../../../../hooks/useRequestNotifications";
import { PRAYER_NAMES, type PrayerConfig, type PrayerName } from "../../../../models/PrayerConfig";
import { usePrayerConfigActions } from "../../hooks/usePrayerConfigActions";
import { PRAYER_ICONS } from "../prayerIcons";

export function ReminderSection({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const { saveConfig } = usePrayerConfigActions();
  const requestNotifications = useRequestNotifications();

  async function switchReminder(name: PrayerName, isOn: boolean): Promise<void> {
    const isSaved = await saveConfig({
      ...config,
      reminders: { ...config.reminders, [name]: isOn },
    });
    if (isSaved && isOn) await requestNotifications();
  }

  return (
    <Section title={t("prayerSettings.reminders")}>
      {PRAYER_NAMES.map((name) => (
        <ToggleRow
          key={name}
          icon={PRAYER_ICONS[name]}
          title={t(`prayerNames.${name}`)}
          value={config.reminders[name]}
          onChange={(isOn) => switchReminder(name, isOn)}
        />
      ))}
    </Section>
  );
}
