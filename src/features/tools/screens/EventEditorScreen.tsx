import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditorScreen } from "../../../components/EditorScreen";
import { FieldError } from "../../../components/FieldError";
import { Card, Column } from "../../../components/layout";
import { Section } from "../../../components/Section";
import { TimeField } from "../../../components/TimeField";
import type { StackRoute } from "../../../navigation/types";
import { DateRow } from "../components/events/DateRow";
import { LabelField } from "../components/LabelField";
import { useEventEditor } from "../hooks/useEventEditor";

export function EventEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useRoute<StackRoute<"EventEditor">>().params;
  const { form, problem, today, submitForm, deleteRecord } = useEventEditor(eventId);
  const { values, changeValues } = form;

  return (
    <EditorScreen
      title={deleteRecord ? t("events.edit") : t("events.add")}
      hasUnsavedChanges={form.hasChanges}
      onSave={submitForm}
      onDelete={deleteRecord}
    >
      <Card>
        <TimeField value={form.timeDraft} onChange={form.changeTime} />
      </Card>
      <Column $gap="xs">
        <Section>
          <DateRow value={values.date} today={today} onChange={(date) => changeValues({ date })} />
        </Section>
        <FieldError message={problem} />
      </Column>
      <LabelField value={values.label} onChange={(label) => changeValues({ label })} />
    </EditorScreen>
  );
}
