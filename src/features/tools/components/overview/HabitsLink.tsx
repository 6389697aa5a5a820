import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { habitListAtom } from "../../../../atoms/tools";
import { EmptyStateArt } from "../../../../components/art/EmptyStateArt";
import { findNextReminder } from "../../../../core/tools/habits";
import { getHabitTitle } from "../../../../core/tools/titles";
import { useFormatter } from "../../../../hooks/useFormatter";
import { useUpcomingWindow } from "../../hooks/useUpcomingWindow";
import { formatDueTime } from "../../services/toolTexts";
import { TOOL_ART_SIZE, ToolLink, ToolStatus } from "./ToolLink";

export function HabitsLink(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const window = useUpcomingWindow();
  const next = findNextReminder(useAtomValue(habitListAtom), window);

  return (
    <ToolLink
      art={<EmptyStateArt subject="habits" size={TOOL_ART_SIZE} />}
      title={t("habits.title")}
      status={next && <ToolStatus>{formatDueTime(formatter, next, window.today)}</ToolStatus>}
      description={next ? getHabitTitle(t, next) : t("habits.description")}
      onPress={() => navigation.navigate("Habits")}
    />
  );
}
