import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { stopwatchRecordAtom } from "../../../../atoms/tools";
import { StopwatchArt } from "../../../../components/art/StopwatchArt";
import { SECOND_MS } from "../../../../core/time/units";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { Stopwatch } from "../../../../models/Stopwatch";
import { useElapsedMs } from "../../hooks/useElapsedMs";
import { describeCounter } from "../../services/toolTexts";
import { TOOL_ART_SIZE, ToolLink, ToolStatus } from "./ToolLink";

function ElapsedTime({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const { t } = useTranslation();
  const digits = useFormatter().formatElapsed(useElapsedMs(stopwatch, SECOND_MS));
  return <ToolStatus>{describeCounter(t, stopwatch, digits)}</ToolStatus>;
}

export function StopwatchLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stopwatch = useAtomValue(stopwatchRecordAtom);
  const isInUse = stopwatch.runningSince !== null || stopwatch.accumulatedMs > 0;

  return (
    <ToolLink
      art={<StopwatchArt size={TOOL_ART_SIZE} />}
      title={t("stopwatch.title")}
      status={isInUse && <ElapsedTime stopwatch={stopwatch} />}
      description={isInUse ? undefined : t("stopwatch.description")}
      onPress={() => navigation.navigate("Stopwatch")}
    />
  );
}
