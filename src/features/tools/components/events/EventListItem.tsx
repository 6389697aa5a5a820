import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import type { PlanningWindow } from "../../../../core/scheduling/planningWindow";
import { toEpochMs } from "../../../../core/time/zonedTime";
import { isEventUpcoming } from "../../../../core/tools/events";
import { getEventTitle } from "../../../../core/tools/titles";
import { useFormatter } from "../../../../hooks/useFormatter";
import { useRecordActions } from "../../../../hooks/useRecordActions";
import type { OneOffEvent } from "../../../../models/OneOffEvent";
import { radius, spacing } from "../../../../theme/tokens";
import { EVENT_LIST } from "../../services/recordLists";
import { formatDueDate } from "../../services/toolTexts";
import { RecordCard } from "../RecordCard";

interface EventListItemProps {
  event: OneOffEvent;
  window: PlanningWindow;
}

const StatusChip = styled.View<{ $isUpcoming: boolean }>`
  max-width: 100%;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme, $isUpcoming }) => ($isUpcoming ? theme.colors.primaryContainer : theme.colors.surfaceVariant)};
`;

export function EventListItem({ event, window }: EventListItemProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { deleteRecord } = useRecordActions(EVENT_LIST);
  const isUpcoming = isEventUpcoming(event, window);
  const remainingMs = toEpochMs(event.date, event.time, window.timeZone) - window.nowMs;

  return (
    <RecordCard
      time={event.time}
      title={getEventTitle(t, event)}
      description={formatDueDate(formatter, event.date, window.today)}
      isActive={isUpcoming}
      badge={
        <StatusChip $isUpcoming={isUpcoming}>
          <AppText
            variant="labelLarge"
            color={isUpcoming ? "onPrimaryContainer" : "onSurfaceVariant"}
            isCentered
          >
            {isUpcoming
              ? t("time.in", { duration: formatter.formatDuration(remainingMs) })
              : t("events.past")}
          </AppText>
        </StatusChip>
      }
      onPress={() => navigation.navigate("EventEditor", { eventId: event.id })}
      onDelete={() => deleteRecord(event)}
    />
  );
}
