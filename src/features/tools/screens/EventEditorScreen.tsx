import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Section } from "../../../components/Section";
import type { StackRoute } from "../../../navigation/types";
import { DateRow } from "../components/events/DateRow";
import { RecordEditorScreen } from "../components/RecordEditorScreen";
import { useEventEditor } from "../hooks/useEventEditor";

export function EventEditorScreen(): ReactNode {
  const { eventId } = useRoute<StackRoute<"EventEditor">>().params;
  const editor = useEventEditor(eventId);
  const { values, changeValues } = editor.form;

  return (
    <RecordEditorScreen subject="events" editor={editor}>
      <Section>
        <DateRow
          value={values.date}
          today={editor.today}
          onChange={(date) => changeValues({ date })}
        />
      </Section>
    </RecordEditorScreen>
  );
}
