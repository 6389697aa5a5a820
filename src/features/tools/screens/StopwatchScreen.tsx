import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { stopwatchRecordAtom } from "../../../atoms/tools";
import { CenteredColumn } from "../../../components/layout";
import { Screen } from "../../../components/Screen";
import { useKeepAwake } from "../../../hooks/useKeepAwake";
import { spacing } from "../../../theme/tokens";
import { LapTable } from "../components/stopwatch/LapTable";
import { StopwatchControls } from "../components/stopwatch/StopwatchControls";
import { StopwatchDial } from "../components/stopwatch/StopwatchDial";

const DialArea = styled(CenteredColumn)<{ $fillsScreen: boolean }>`
  flex-grow: ${({ $fillsScreen }) => ($fillsScreen ? 1 : 0)};
  justify-content: center;
  padding: ${spacing.xs}px 0 ${spacing.lg}px;
`;

function KeepAwake(): ReactNode {
  useKeepAwake();
  return null;
}

export function StopwatchScreen(): ReactNode {
  const { t } = useTranslation();
  const stopwatch = useAtomValue(stopwatchRecordAtom);
  const hasLaps = stopwatch.splitsMs.length > 0;

  return (
    <Screen title={t("stopwatch.title")} footer={<StopwatchControls stopwatch={stopwatch} />}>
      {stopwatch.runningSince !== null && <KeepAwake />}
      <DialArea $fillsScreen={!hasLaps}>
        <StopwatchDial stopwatch={stopwatch} />
      </DialArea>
      {hasLaps && <LapTable splitsMs={stopwatch.splitsMs} />}
    </Screen>
  );
}
