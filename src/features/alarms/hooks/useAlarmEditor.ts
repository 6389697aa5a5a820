import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { alarmListAtom } from "../../../atoms/alarms";
import { prayerConfigAtom } from "../../../atoms/prayer";
import { activeProfileAtom } from "../../../atoms/profiles";
import { snackbarMessageAtom } from "../../../atoms/snackbar";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServices } from "../../../hooks/useServices";
import { type Alarm, createDefaultAlarm, MAX_ALARM_COUNT } from "../../../models/Alarm";
import { EVERY_DAY, MAX_LABEL_LENGTH } from "../../../models/primitives";
import type { StackParamList } from "../../../navigation/types";
import { saveAlarm } from "../services/alarmActions";
import { setFajrMode } from "../services/setFajrMode";
import { useAlarmActions } from "./useAlarmActions";
import { type TemplateForm, useTemplateForm } from "./useTemplateForm";

interface AlarmEditor {
  form: TemplateForm<Alarm>;
  submitForm: () => Promise<boolean>;
  /** Undefined for a new alarm. */
  deleteAlarm: (() => Promise<boolean>) | undefined;
}

export function useAlarmEditor({ alarmId, isFajr }: StackParamList["AlarmEditor"]): AlarmEditor {
  const { t } = useTranslation();
  const { random } = useServices();
  const runAction = useRunAction();
  const showMessage = useSetAtom(snackbarMessageAtom);
  const { deleteAlarm } = useAlarmActions();
  const prayerConfig = useAtomValue(prayerConfigAtom);
  const profile = useAtomValue(activeProfileAtom);
  const alarms = useAtomValue(alarmListAtom);
  const [storedAlarm] = useState(() => alarms.find(({ id }) => id === alarmId));

  function createNewAlarm(): Alarm {
    const alarm = {
      ...createDefaultAlarm(random.createUuid()),
      ...profile.template,
      profileId: profile.id,
    };
    return isFajr ? { ...alarm, ...setFajrMode(alarm, { isFajr }), days: EVERY_DAY } : alarm;
  }

  const form = useTemplateForm(() => storedAlarm ?? createNewAlarm());
  const alarm = { ...form.values, label: form.values.label.trim() };

  function findProblem(): string | undefined {
    if (!storedAlarm && alarms.length >= MAX_ALARM_COUNT)
      return t("common.listFull", { limit: MAX_ALARM_COUNT });
    if (alarm.label.length > MAX_LABEL_LENGTH)
      return t("common.tooLong", { limit: MAX_LABEL_LENGTH });
    if (!alarm.isFajr) return form.timeError;
    return prayerConfig === null ? t("alarmForm.fajrNeedsLocation") : undefined;
  }

  async function submitForm(): Promise<boolean> {
    const problem = findProblem();
    if (problem === undefined) return runAction((services) => saveAlarm(services, alarm));
    // The field shows the problem too, but may be scrolled out of view.
    showMessage({ text: problem });
    return false;
  }

  return {
    form,
    submitForm,
    deleteAlarm: storedAlarm && (() => deleteAlarm(storedAlarm)),
  };
}
