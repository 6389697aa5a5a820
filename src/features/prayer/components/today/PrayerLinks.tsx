import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../../components/ListRow";
import { Section } from "../../../../components/Section";
import { joinDetails } from "../../../../core/i18n/joinDetails";
import { PRAYER_METHODS } from "../../../../core/prayer/prayerMethods";
import { useFormatter } from "../../../../hooks/useFormatter";
import { usePrayerLog } from "../../hooks/usePrayerLog";
import { describeDoneCount, describeReminders } from "../../services/prayerTexts";
import type { TodayProps } from "./TodayProps";

export function PrayerLinks({ config, today }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { donePrayers } = usePrayerLog(today);

  return (
    <Section>
      <ListRow
        icon="calendar-month-outline"
        title={t("prayer.month")}
        description={formatDate(today, "monthYear")}
        onPress={() => navigation.navigate("PrayerMonth")}
      />
      <ListRow
        icon="checkbox-marked-circle-outline"
        title={t("prayerTracker.title")}
        description={joinDetails([t("time.today"), describeDoneCount(t, donePrayers)])}
        onPress={() => navigation.navigate("PrayerTracker")}
      />
      <ListRow
        icon="bell-outline"
        title={t("prayerSettings.reminders")}
        description={describeReminders(t, config)}
        onPress={() => navigation.navigate("PrayerSettings")}
      />
      <ListRow
        icon="sun-compass"
        title={t("prayerSettings.method")}
        description={PRAYER_METHODS[config.method].name}
        onPress={() => navigation.navigate("PrayerSettings")}
      />
    </Section>
  );
}
