import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { timeZoneAtom } from "../../../../atoms/system";
import { AppText } from "../../../../components/AppText";
import { IconAction } from "../../../../components/IconAction";
import { Card, Fill, Row } from "../../../../components/layout";
import { SwipeToDelete } from "../../../../components/SwipeToDelete";
import { getTimerStatus } from "../../../../core/tools/timers";
import { getTimerTitle } from "../../../../core/tools/titles";
import { useClockReading } from "../../../../hooks/useClockReading";
import { useFormatter } from "../../../../hooks/useFormatter";
import { useRecordActions } from "../../../../hooks/useRecordActions";
import type { Timer } from "../../../../models/Timer";
import { spacing } from "../../../../theme/tokens";
import { useRemainingMs } from "../../hooks/useElapsedMs";
import { TIMER_LIST } from "../../services/recordLists";
import { formatEndTime } from "../../services/toolTexts";
import { CountdownDial } from "./CountdownDial";
import { TimerControls } from "./TimerControls";

const Header = styled(Row)`
  margin-top: -${spacing.xs}px;
  margin-inline-end: -${spacing.sm}px;
`;

const Body = styled(Row)`
  align-items: flex-end;
  justify-content: space-between;
  gap: ${spacing.md}px;
`;

export const TimerListItem = memo(function TimerListItem({ timer }: { timer: Timer }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useClockReading().epochMs;
  const formatter = useFormatter();
  const timeZone = useAtomValue(timeZoneAtom);
  const { deleteRecord } = useRecordActions(TIMER_LIST);
  const remainingMs = useRemainingMs(timer);

  const title = getTimerTitle(t, formatter, timer);
  const status = getTimerStatus(timer, remainingMs);
  const endTime = formatEndTime(formatter, remainingMs, { nowMs, timeZone });
  const statusTexts = {
    running: t("timers.endsAt", { time: endTime }),
    paused: t("tools.paused"),
    finished: t("timers.finished"),
  };

  return (
    <SwipeToDelete onDelete={() => deleteRecord(timer)}>
      <Card $gap="sm">
        <Header>
          <Fill>
            <AppText variant="titleMedium">{title}</AppText>
            {status !== "idle" && (
              <AppText color={status === "finished" ? "tertiary" : "onSurfaceVariant"}>
                {statusTexts[status]}
              </AppText>
            )}
          </Fill>
          <IconAction
            icon="trash-can-outline"
            label={`${t("common.delete")}: ${title}`}
            onPress={() => deleteRecord(timer)}
          />
        </Header>
        <Body>
          <CountdownDial timer={timer} />
          <TimerControls timerId={timer.id} title={title} status={status} />
        </Body>
      </Card>
    </SwipeToDelete>
  );
});
