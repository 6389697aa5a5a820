import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditorScreen } from "../../../components/EditorScreen";
import { FieldError } from "../../../components/FieldError";
import { Card, Column } from "../../../components/layout";
import { SectionTitle } from "../../../components/Section";
import { TimeField } from "../../../components/TimeField";
import { WeekdayPicker } from "../../../components/WeekdayPicker";
import { createDefaultHabit } from "../../../models/Habit";
import type { StackRoute } from "../../../navigation/types";
import { LabelField } from "../components/LabelField";
import { useRecordEditor } from "../hooks/useRecordEditor";
import { HABIT_LIST } from "../services/recordLists";

export function HabitEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { habitId } = useRoute<StackRoute<"HabitEditor">>().params;
  const { form, problem, submitForm, deleteRecord } = useRecordEditor({
    list: HABIT_LIST,
    recordId: habitId,
    createRecord: createDefaultHabit,
    savedValues: { enabled: true },
    findProblem: ({ days }) => (days.length === 0 ? t("habits.noDays") : undefined),
  });

  return (
    <EditorScreen
      title={deleteRecord ? t("habits.edit") : t("habits.add")}
      hasUnsavedChanges={form.hasChanges}
      onSave={submitForm}
      onDelete={deleteRecord}
    >
      <Card>
        <TimeField value={form.timeDraft} onChange={form.changeTime} />
      </Card>
      <Column $gap="xs">
        <SectionTitle>{t("time.repeat")}</SectionTitle>
        <WeekdayPicker value={form.values.days} onChange={(days) => form.changeValues({ days })} />
        <FieldError message={problem} />
      </Column>
      <LabelField value={form.values.label} onChange={(label) => form.changeValues({ label })} />
    </EditorScreen>
  );
}
