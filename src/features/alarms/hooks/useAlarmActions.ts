import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { prayerConfigAtom } from "../../../atoms/prayer";
import { useFormatter } from "../../../hooks/useFormatter";
import { useRecordActions } from "../../../hooks/useRecordActions";
import { useRunAction } from "../../../hooks/useRunAction";
import { useRunUndoableAction } from "../../../hooks/useRunUndoableAction";
import { useServices } from "../../../hooks/useServices";
import type { Alarm } from "../../../models/Alarm";
import { ALARM_LIST, setSkippedDate, switchAlarms } from "../services/alarmActions";

interface AlarmActions {
  addAlarm: () => void;
  switchAlarm: (alarm: Alarm, isOn: boolean) => void;
  skipDate: (alarm: Alarm, date: string) => void;
  cancelSkip: (alarm: Alarm) => void;
  deleteAlarm: (alarm: Alarm) => Promise<boolean>;
}

export function useAlarmActions(): AlarmActions {
  const { t } = useTranslation();
  const { store } = useServices();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const runUndoableAction = useRunUndoableAction();
  const { checkCapacity, deleteRecord } = useRecordActions(ALARM_LIST);

  return {
    addAlarm() {
      if (checkCapacity()) navigation.navigate("AlarmEditor", {});
    },
    switchAlarm(alarm, isOn) {
      if (alarm.isFajr && store.get(prayerConfigAtom) === null)
        navigation.navigate("PrayerLocation");
      else
        void runAction((services) =>
          switchAlarms(services, ({ id }) => (id === alarm.id ? isOn : undefined)),
        );
    },
    skipDate: (alarm, date) =>
      runUndoableAction({
        apply: (services) => setSkippedDate(services, alarm.id, date),
        undo: (services) => setSkippedDate(services, alarm.id, null),
        confirmationText: t("alarms.skipped", { day: formatDate(date, "weekdayLong") }),
      }),
    cancelSkip: (alarm) => runAction((services) => setSkippedDate(services, alarm.id, null)),
    deleteAlarm: deleteRecord,
  };
}
