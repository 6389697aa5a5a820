import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card, Row } from "../../../components/layout";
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

const SceneCard = styled(Card)`
  justify-content: center;
  min-height: 128px;
  overflow: hidden;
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
    <>
      <AppText variant="labelLarge" color="onScene">
        {t("alarms.next")}
      </AppText>
      <AppText variant="headlineLarge" color="onScene">
        {t("time.in", { duration: formatDuration(epochMs - window.nowMs) })}
      </AppText>
      <AppText variant="bodyLarge" color="onScene">{`${day} · ${time}`}</AppText>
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
    </>
  );
}

export function NextRingCard(props: NextRingCardProps): ReactNode {
  return (
    <SceneCard>
      <CallBackdrop backgroundId={props.summary?.alarm.backgroundId ?? "mountainLake"} />
      <NextRingDetails {...props} />
    </SceneCard>
  );
}
