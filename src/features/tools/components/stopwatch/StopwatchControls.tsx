import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { snackbarMessageAtom } from "../../../../atoms/snackbar";
import { stopwatchRecordAtom } from "../../../../atoms/tools";
import { AppButton } from "../../../../components/AppButton";
import type { IconName } from "../../../../components/AppIcon";
import { Row } from "../../../../components/layout";
import { useRunAction } from "../../../../hooks/useRunAction";
import { useRunUndoableAction } from "../../../../hooks/useRunUndoableAction";
import { MAX_LAP_COUNT, type Stopwatch } from "../../../../models/Stopwatch";
import { spacing } from "../../../../theme/tokens";
import { runStopwatchCommand, type StopwatchCommand } from "../../services/counterCommands";

interface ControlButtonProps {
  variant: "filled" | "tonal";
  icon: IconName;
  label: string;
  onPress: () => void;
}

const ButtonRow = styled(Row)`
  flex-wrap: wrap;
  gap: ${spacing.sm}px;
`;

const ButtonSlot = styled.View`
  flex-grow: 1;
  min-width: 48%;
  max-width: 100%;
`;

function ControlButton(props: ControlButtonProps): ReactNode {
  return (
    <ButtonSlot>
      <AppButton size="ringing" {...props} />
    </ButtonSlot>
  );
}

export function StopwatchControls({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const runUndoableAction = useRunUndoableAction();
  const setMessage = useSetAtom(snackbarMessageAtom);

  function runCommand(command: StopwatchCommand): void {
    // Undoing an earlier reset would now overwrite a newer measurement.
    setMessage(null);
    void runAction((services) => runStopwatchCommand(services, command));
  }

  function addLap(): void {
    if (stopwatch.splitsMs.length < MAX_LAP_COUNT) runCommand("addLap");
    else setMessage({ text: t("common.listFull", { limit: MAX_LAP_COUNT }) });
  }

  function resetStopwatch(): void {
    void runUndoableAction({
      apply: (services) => runStopwatchCommand(services, "reset"),
      undo: (services) => stopwatchRecordAtom.update(services, () => stopwatch),
      confirmationText: t("common.deleted"),
    });
  }

  const isRunning = stopwatch.runningSince !== null;
  const isPaused = !isRunning && stopwatch.accumulatedMs > 0;
  const startLabel = isPaused ? t("tools.resume") : t("tools.start");

  return (
    <ButtonRow>
      {isRunning && (
        <ControlButton
          variant="tonal"
          icon="flag-outline"
          label={t("stopwatch.lap")}
          onPress={addLap}
        />
      )}
      {isPaused && (
        <ControlButton
          variant="tonal"
          icon="restore"
          label={t("tools.reset")}
          onPress={resetStopwatch}
        />
      )}
      <ControlButton
        variant="filled"
        icon={isRunning ? "pause" : "play"}
        label={isRunning ? t("tools.pause") : startLabel}
        onPress={() => runCommand(isRunning ? "pause" : "start")}
      />
    </ButtonRow>
  );
}
