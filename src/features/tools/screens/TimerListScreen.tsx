import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { timerListAtom } from "../../../atoms/tools";
import { RecordListScreen } from "../components/RecordListScreen";
import { TimerListItem } from "../components/timers/TimerListItem";
import { TimerPresets } from "../components/timers/TimerPresets";
import { useStartTimer } from "../hooks/useStartTimer";
import { TIMER_LIST } from "../services/recordLists";

export function TimerListScreen(): ReactNode {
  const navigation = useNavigation();
  const timers = useAtomValue(timerListAtom);
  const startTimer = useStartTimer();

  return (
    <RecordListScreen
      subject="timers"
      list={TIMER_LIST}
      records={[...timers].reverse()}
      header={<TimerPresets onStart={(durationMs) => startTimer({ label: "", durationMs })} />}
      renderRecord={(timer) => <TimerListItem timer={timer} />}
      onAdd={() => navigation.navigate("TimerEditor")}
    />
  );
}
