import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { eventListAtom } from "../../../atoms/tools";
import { partitionEvents } from "../../../core/tools/events";
import { EventListItem } from "../components/events/EventListItem";
import { RecordListScreen } from "../components/RecordListScreen";
import { useUpcomingWindow } from "../hooks/useUpcomingWindow";
import { EVENT_LIST } from "../services/recordLists";

export function EventListScreen(): ReactNode {
  const navigation = useNavigation();
  const window = useUpcomingWindow();
  const { upcoming, past } = partitionEvents(useAtomValue(eventListAtom), window);

  return (
    <RecordListScreen
      subject="events"
      list={EVENT_LIST}
      records={[...upcoming, ...past]}
      renderRecord={(event) => <EventListItem event={event} window={window} />}
      onAdd={() => navigation.navigate("EventEditor", {})}
    />
  );
}
