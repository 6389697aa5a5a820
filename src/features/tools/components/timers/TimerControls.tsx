import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { IconAction } from "../../../../components/IconAction";
import { Column, Row } from "../../../../components/layout";
import type { TimerStatus } from "../../../../core/tools/timers";
import { useRunAction } from "../../../../hooks/useRunAction";
import { spacing, touchTarget } from "../../../../theme/tokens";
import { runTimerCommand, type TimerCommand } from "../../services/counterCommands";
import { ExtendButton } from "./ExtendButton";

const MAIN_ACTIONS = {
  idle: { command: "start", icon: "play", labelKey: "tools.start" },
  running: { command: "pause", icon: "pause", labelKey: "tools.pause" },
  paused: { command: "start", icon: "play", labelKey: "tools.resume" },
  finished: { command: "start", icon: "play", labelKey: "tools.start" },
} as const;

interface TimerControlsProps {
  timerId: string;
  title: string;
  status: TimerStatus;
}

const Container = styled(Column)`
  flex-shrink: 1;
  gap: ${spacing.md}px;
`;

const IconRow = styled(Row)`
  justify-content: space-between;
  gap: ${spacing.md}px;
`;

export function TimerControls({ timerId, title, status }: TimerControlsProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const mainAction = MAIN_ACTIONS[status];

  function runCommand(command: TimerCommand): void {
    void runAction((services) => runTimerCommand(services, timerId, command));
  }

  return (
    <Container>
      {status !== "idle" && (
        <ExtendButton timerTitle={title} onPress={() => runCommand("extend")} />
      )}
      <IconRow>
        {status !== "idle" && (
          <IconAction
            icon="restore"
            label={`${t("tools.reset")}: ${title}`}
            size={touchTarget.ringing}
            color="onSecondaryContainer"
            containerColor="secondaryContainer"
            onPress={() => runCommand("reset")}
          />
        )}
        <IconAction
          icon={mainAction.icon}
          label={`${t(mainAction.labelKey)}: ${title}`}
          size={touchTarget.ringing}
          color="onPrimary"
          containerColor="primary"
          onPress={() => runCommand(mainAction.command)}
        />
      </IconRow>
    </Container>
  );
}
