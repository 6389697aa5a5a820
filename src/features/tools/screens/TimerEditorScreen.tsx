import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { FieldError } from "../../../components/FieldError";
import { LabelField } from "../../../components/LabelField";
import { CenteredColumn } from "../../../components/layout";
import { NumberPad } from "../../../components/NumberPad";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { DURATION_ENTRY_LENGTH, parseDurationEntryMs } from "../../../core/tools/durationEntry";
import { spacing } from "../../../theme/tokens";
import { DurationDisplay } from "../components/timers/DurationDisplay";
import { TimerPresets } from "../components/timers/TimerPresets";
import { useTimerEditor } from "../hooks/useTimerEditor";

const DisplayArea = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: ${spacing.sm}px;
`;

export function TimerEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { entry, entryError, label, discardDialog, changeEntry, changeLabel, submitDuration } =
    useTimerEditor();

  return (
    <Screen title={t("timers.add")}>
      <ScrollContent>
        <LabelField value={label} onChange={changeLabel} />
        <DisplayArea>
          <DurationDisplay entry={entry} />
          <CenteredColumn>
            <FieldError message={entryError} />
          </CenteredColumn>
        </DisplayArea>
        <TimerPresets onStart={submitDuration} />
        <NumberPad
          value={entry}
          maxLength={DURATION_ENTRY_LENGTH}
          keyColor="card"
          onChange={changeEntry}
          submit={{
            icon: "play",
            label: t("tools.start"),
            onPress: () => submitDuration(parseDurationEntryMs(entry)),
          }}
        />
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}
