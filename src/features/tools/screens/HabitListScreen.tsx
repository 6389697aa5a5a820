import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { habitListAtom } from "../../../atoms/tools";
import { sortHabits } from "../../../core/tools/habits";
import { HabitListItem } from "../components/habits/HabitListItem";
import { RecordListScreen } from "../components/RecordListScreen";
import { HABIT_LIST } from "../services/recordLists";

export function HabitListScreen(): ReactNode {
  const navigation = useNavigation();
  const habits = useAtomValue(habitListAtom);

  return (
    <RecordListScreen
      subject="habits"
      list={HABIT_LIST}
      records={sortHabits(habits)}
      renderRecord={(habit) => <HabitListItem habit={habit} />}
      onAdd={() => navigation.navigate("HabitEditor", {})}
    />
  );
}
