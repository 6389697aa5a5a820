import { useTranslation } from "react-i18next";

import { createPlanningWindow } from "../../../core/scheduling/planningWindow";
import { createDefaultEvent, isEventUpcoming } from "../../../core/tools/events";
import { useServices } from "../../../hooks/useServices";
import type { OneOffEvent } from "../../../models/OneOffEvent";
import { EVENT_LIST } from "../services/recordLists";
import { type RecordEditor, useRecordEditor } from "./useRecordEditor";
import { useUpcomingWindow } from "./useUpcomingWindow";

interface EventEditor extends RecordEditor<OneOffEvent> {
  today: string;
}

export function useEventEditor(eventId: string | undefined): EventEditor {
  const { t } = useTranslation();
  const { clock } = useServices();
  const window = useUpcomingWindow();

  function validateRecord(event: OneOffEvent): string | undefined {
    // The event's time can pass between the last render and Save, so the clock is read again.
    const currentWindow = createPlanningWindow(clock.getNowMs(), window.timeZone, 0);
    return isEventUpcoming(event, currentWindow) ? undefined : t("events.inPast");
  }

  const editor = useRecordEditor({
    list: EVENT_LIST,
    recordId: eventId,
    createRecord: (id) => createDefaultEvent(id, window),
    validateRecord,
  });
  return { ...editor, today: window.today };
}
