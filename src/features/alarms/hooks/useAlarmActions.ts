import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { alarmListAtom } from "../../../atoms/alarms";
import { prayerConfigAtom } from "../../../atoms/prayer";
import { snackbarMessageAtom } from "../../../atoms/snackbar";
import { useFormatter } from "../../../hooks/useFormatter";
import { useRunAction } from "../../../hooks/useRunAction";
import { useRunUndoableAction } from "../../../hooks/useRunUndoableAction";
import { useServices } from "../../../hooks/useServices";
import { type Alarm, MAX_ALARM_COUNT } from "../../../models/Alarm";
import { reinsertAlarm, removeAlarm, setSkippedDate, switchAlarms } from "../services/alarmActions";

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

  return {
    addAlarm() {
      if (store.get(alarmListAtom).length < MAX_ALARM_COUNT) navigation.navigate("AlarmEditor", {});
      else
        store.set(snackbarMessageAtom, { text: t("common.listFull", { limit: MAX_ALARM_COUNT }) });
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
    deleteAlarm: (alarm) =>
      runUndoableAction({
        apply: (services) => removeAlarm(services, alarm.id),
        undo: (services) => reinsertAlarm(services, alarm),
        confirmationText: t("common.deleted"),
      }),
  };
}
