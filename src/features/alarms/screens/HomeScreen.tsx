import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { AddButton } from "../../../components/AddButton";
import { AppButton } from "../../../components/AppButton";
import { EmptyState } from "../../../components/EmptyState";
import { IconAction } from "../../../components/IconAction";
import { Column } from "../../../components/layout";
import { Screen } from "../../../components/Screen";
import { LIST_CONTENT_STYLE } from "../../../components/ScrollContent";
import { LevelSummary } from "../../collection";
import { ReadinessNotice } from "../../diagnostics";
import { TrialStatus } from "../../premium";
import { PendingProofNotice } from "../../wake";
import { AlarmListItem } from "../components/AlarmListItem";
import { FailureNotices } from "../components/FailureNotices";
import { NextRingCard } from "../components/NextRingCard";
import { useAlarmActions } from "../hooks/useAlarmActions";
import { useAlarmSummaries } from "../hooks/useAlarmSummaries";
import type { AlarmSummary } from "../services/summarizeAlarm";

function renderItem({ item: { nextRing, ...summary } }: { item: AlarmSummary }): ReactElement {
  return <AlarmListItem {...summary} isOn={nextRing !== null} />;
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addAlarm } = useAlarmActions();
  const { summaries, earliest, window } = useAlarmSummaries();
  const hasAlarms = summaries.length > 0;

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
            <PendingProofNotice />
            {hasAlarms && <NextRingCard summary={earliest} window={window} />}
            <TrialStatus />
          </Column>
        }
        ListFooterComponent={hasAlarms ? <LevelSummary /> : null}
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
