import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { IconAction } from "../../../components/IconAction";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { ClockDifferenceNotice } from "../components/today/ClockDifferenceNotice";
import { FastTimes } from "../components/today/FastTimes";
import { NextPrayerCard } from "../components/today/NextPrayerCard";
import { PrayerLinks } from "../components/today/PrayerLinks";
import { TahajjudCard } from "../components/today/TahajjudCard";
import { TodayTimetable } from "../components/today/TodayTimetable";
import { useLocationClock } from "../hooks/useLocationClock";

export function PrayerTodayScreen({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayProps = { config, ...useLocationClock(config) };

  return (
    <Screen
      title={t("tabs.Prayer")}
      actions={
        <IconAction
          icon="tune-variant"
          label={t("prayerSettings.title")}
          onPress={() => navigation.navigate("PrayerSettings")}
        />
      }
    >
      <ScrollContent>
        <ClockDifferenceNotice {...todayProps} />
        <NextPrayerCard {...todayProps} />
        <FastTimes {...todayProps} />
        <TodayTimetable {...todayProps} />
        <AppButton
          icon="alarm-plus"
          label={t("prayer.addAlarm")}
          onPress={() => navigation.navigate("AlarmEditor", { isFajr: true })}
        />
        <TahajjudCard {...todayProps} />
        <PrayerLinks {...todayProps} />
      </ScrollContent>
    </Screen>
  );
}
