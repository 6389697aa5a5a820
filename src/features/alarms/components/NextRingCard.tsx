import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styled from "styled-components/native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/layout";
import { SceneCard } from "../../../components/sceneSurfaces";
import { joinDetails } from "../../../core/i18n/joinDetails";
import type { PlanningWindow } from "../../../core/scheduling/planningWindow";
import { toLocalDate, toLocalTime } from "../../../core/time/zonedTime";
import { useFormatter } from "../../../hooks/useFormatter";
import { spacing } from "../../../theme/tokens";
import { CallBackdrop } from "../../collection";
import { useAlarmActions } from "../hooks/useAlarmActions";
import type { AlarmSummary } from "../services/summarizeAlarm";

interface NextRingCardProps {
  /** The alarm that rings first, if any is on. */
  summary: AlarmSummary | undefined;
  window: PlanningWindow;
}

const Container = styled(SceneCard)`
  justify-content: center;
  min-height: 128px;
`;

const ActionRow = styled(Row)`
  margin-top: ${spacing.md}px;
`;

function NextRingDetails({ summary, window }: NextRingCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatRelativeDate, formatTime } = useFormatter();
  const { skipDate } = useAlarmActions();

  if (!summary?.nextRing)
    return (
      <AppText variant="headlineSmall" color="onScene">
        {t("alarms.allOff")}
      </AppText>
    );

  const { date, epochMs } = summary.nextRing;
  const day = formatRelativeDate(toLocalDate(epochMs, window.timeZone), window.today);
  const time = formatTime(toLocalTime(epochMs, window.timeZone));
  return (
    <Column>
      <View accessible>
        <AppText variant="labelLarge" color="onScene">
          {t("alarms.next")}
        </AppText>
        <AppText variant="headlineLarge" color="onScene">
          {t("time.in", { duration: formatDuration(epochMs - window.nowMs) })}
        </AppText>
        <AppText variant="bodyLarge" color="onScene">
          {joinDetails([day, time])}
        </AppText>
      </View>
      {summary.pendingSkipDate === null && (
        <ActionRow>
          <AppButton
            variant="scene"
            icon="debug-step-over"
            label={t("alarms.skip", { day: formatDate(date, "weekdayLong") })}
            onPress={() => skipDate(summary.alarm, date)}
          />
        </ActionRow>
      )}
    </Column>
  );
}

export function NextRingCard(props: NextRingCardProps): ReactNode {
  return (
    <Container>
      <CallBackdrop backgroundId={props.summary?.alarm.backgroundId ?? "mountainLake"} />
      <NextRingDetails {...props} />
    </Container>
  );
}
