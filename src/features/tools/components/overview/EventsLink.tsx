import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { eventListAtom } from "../../../../atoms/tools";
import { EmptyStateArt } from "../../../../components/art/EmptyStateArt";
import { partitionEvents } from "../../../../core/tools/events";
import { getEventTitle } from "../../../../core/tools/titles";
import { useFormatter } from "../../../../hooks/useFormatter";
import { useUpcomingWindow } from "../../hooks/useUpcomingWindow";
import { formatDueTime } from "../../services/toolTexts";
import { TOOL_ART_SIZE, ToolLink, ToolStatus } from "./ToolLink";

export function EventsLink(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const window = useUpcomingWindow();
  const [event] = partitionEvents(useAtomValue(eventListAtom), window).upcoming;

  return (
    <ToolLink
      art={<EmptyStateArt subject="events" size={TOOL_ART_SIZE} />}
      title={t("events.title")}
      status={event && <ToolStatus>{formatDueTime(formatter, event, window.today)}</ToolStatus>}
      description={event ? getEventTitle(t, event) : t("events.description")}
      onPress={() => navigation.navigate("Events")}
    />
  );
}
