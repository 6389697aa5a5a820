import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "../../../components/layout";
import { SectionTitle } from "../../../components/Section";
import { WeekdayPicker } from "../../../components/WeekdayPicker";
import { createDefaultHabit } from "../../../models/Habit";
import type { StackRoute } from "../../../navigation/types";
import { RecordEditorScreen } from "../components/RecordEditorScreen";
import { useRecordEditor } from "../hooks/useRecordEditor";
import { HABIT_LIST } from "../services/recordLists";

export function HabitEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { habitId } = useRoute<StackRoute<"HabitEditor">>().params;
  const editor = useRecordEditor({
    list: HABIT_LIST,
    recordId: habitId,
    createRecord: createDefaultHabit,
    savedValues: { enabled: true },
    validateRecord: ({ days }) => (days.length === 0 ? t("habits.noDays") : undefined),
  });
  const { values, changeValues } = editor.form;

  return (
    <RecordEditorScreen subject="habits" editor={editor}>
      <Column $gap="xs">
        <SectionTitle>{t("time.repeat")}</SectionTitle>
        <WeekdayPicker value={values.days} onChange={(days) => changeValues({ days })} />
      </Column>
    </RecordEditorScreen>
  );
}
