import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Toggle } from "../../../../components/Toggle";
import { getHabitTitle } from "../../../../core/tools/titles";
import { useFormatter } from "../../../../hooks/useFormatter";
import { useRecordActions } from "../../../../hooks/useRecordActions";
import type { Habit } from "../../../../models/Habit";
import { HABIT_LIST } from "../../services/recordLists";
import { RecordCard } from "../RecordCard";

export const HabitListItem = memo(function HabitListItem({ habit }: { habit: Habit }): ReactNode {
  const { t } = useTranslation();
  const { formatRepeatDays, formatTime } = useFormatter();
  const navigation = useNavigation();
  const { deleteRecord, saveRecord } = useRecordActions(HABIT_LIST);
  const title = getHabitTitle(t, habit);

  return (
    <RecordCard
      time={habit.time}
      title={title}
      description={formatRepeatDays(habit.days)}
      isActive={habit.enabled}
      trailing={
        <Toggle
          label={`${title}, ${formatTime(habit.time)}`}
          value={habit.enabled}
          onChange={(enabled) => saveRecord({ ...habit, enabled })}
        />
      }
      onPress={() => navigation.navigate("HabitEditor", { habitId: habit.id })}
      onDelete={() => deleteRecord(habit)}
    />
  );
});
