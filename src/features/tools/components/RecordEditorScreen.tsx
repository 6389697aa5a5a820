import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditorScreen } from "../../../components/EditorScreen";
import { FieldError } from "../../../components/FieldError";
import { LabelField } from "../../../components/LabelField";
import { Card, Column } from "../../../components/layout";
import { TimeField } from "../../../components/TimeField";
import type { EditableRecord, RecordEditor } from "../hooks/useRecordEditor";

interface RecordEditorScreenProps {
  /** Selects the title. */
  subject: "events" | "habits";
  editor: RecordEditor<EditableRecord>;
  /** The date or the days, below which `editor.validationError` is shown. */
  children: ReactNode;
}

export function RecordEditorScreen({
  subject,
  editor,
  children,
}: RecordEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { form, validationError, submitForm, deleteRecord } = editor;

  return (
    <EditorScreen
      title={deleteRecord ? t(`${subject}.edit`) : t(`${subject}.add`)}
      hasUnsavedChanges={form.hasChanges}
      onSave={submitForm}
      onDelete={deleteRecord}
    >
      <Card>
        <TimeField value={form.timeDraft} onChange={form.changeTime} />
      </Card>
      <Column $gap="xs">
        {children}
        <FieldError message={validationError} />
      </Column>
      <LabelField value={form.values.label} onChange={(label) => form.changeValues({ label })} />
    </EditorScreen>
  );
}
