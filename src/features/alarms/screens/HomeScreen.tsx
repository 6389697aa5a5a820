import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { alarmListAtom } from "../../../atoms/alarms";
import { AddButton } from "../../../components/AddButton";
import { AppButton } from "../../../components/AppButton";
import { EmptyState } from "../../../components/EmptyState";
import { IconAction } from "../../../components/IconAction";
import { Column } from "../../../components/layout";
import { Screen } from "../../../components/Screen";
import { LIST_CONTENT_STYLE } from "../../../components/ScrollContent";
import { ReadinessNotice } from "../../diagnostics";
import { AlarmListItem } from "../components/AlarmListItem";
import { FailureNotices } from "../components/FailureNotices";
import { NextRingCard } from "../components/NextRingCard";
import { useAlarmActions } from "../hooks/useAlarmActions";
import { useAlarmCalendar } from "../hooks/useAlarmCalendar";
import { type AlarmSummary, summarizeAlarms } from "../services/summarizeAlarm";

function renderItem({ item: { nextRing, ...summary } }: { item: AlarmSummary }): ReactElement {
  return <AlarmListItem {...summary} isOn={nextRing !== null} />;
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addAlarm } = useAlarmActions();
  const alarms = useAtomValue(alarmListAtom);
  const calendar = useAlarmCalendar();
  const { summaries, earliest } = useMemo(
    () => summarizeAlarms(alarms, calendar),
    [alarms, calendar],
  );
  const hasAlarms = alarms.length > 0;

  return (
    <Screen
      title={t("tabs.Alarms")}
      actions={
        <>
          <IconAction
            icon="shield-moon-outline"
            label={t("diagnostics.title")}
            onPress={() => navigation.navigate("AlarmDiagnostics")}
          />
          <IconAction
            icon="tune-variant"
            label={t("profiles.title")}
            onPress={() => navigation.navigate("Profiles")}
          />
        </>
      }
      floatingAction={hasAlarms && <AddButton label={t("alarms.add")} onPress={addAlarm} />}
    >
      <FlatList
        data={summaries}
        keyExtractor={({ alarm }) => alarm.id}
        renderItem={renderItem}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <Column $gap="md">
            <ReadinessNotice />
            <FailureNotices />
            {hasAlarms && <NextRingCard summary={earliest} window={calendar.window} />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            subject="alarms"
            title={t("alarms.emptyTitle")}
            message={t("alarms.emptyMessage")}
          >
            <AppButton icon="plus" label={t("alarms.add")} onPress={addAlarm} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
