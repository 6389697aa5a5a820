import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyStateArt } from "../../../../components/art/EmptyStateArt";
import { SECOND_MS } from "../../../../core/time/units";
import { getTimerTitle } from "../../../../core/tools/titles";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { Timer } from "../../../../models/Timer";
import { useRemainingMs } from "../../hooks/useElapsedMs";
import { useMostUrgentTimer } from "../../hooks/useMostUrgentTimer";
import { describeCounter, formatCountdown } from "../../services/toolTexts";
import { TOOL_ART_SIZE, ToolLink, ToolStatus } from "./ToolLink";

function RemainingTime({ timer }: { timer: Timer }): ReactNode {
  const { t } = useTranslation();
  const digits = formatCountdown(useFormatter(), useRemainingMs(timer, SECOND_MS));
  return <ToolStatus>{describeCounter(t, timer, digits)}</ToolStatus>;
}

export function TimersLink(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const timer = useMostUrgentTimer();

  return (
    <ToolLink
      art={<EmptyStateArt subject="timers" size={TOOL_ART_SIZE} />}
      title={t("timers.title")}
      status={timer && <RemainingTime timer={timer} />}
      description={timer ? getTimerTitle(t, formatter, timer) : t("timers.description")}
      onPress={() => navigation.navigate("Timers")}
    />
  );
}
