import { useTranslation } from "react-i18next";

import { prayerConfigAtom } from "../../../atoms/prayer";
import { activeProfileAtom } from "../../../atoms/profiles";
import { useEditedRecord } from "../../../hooks/useEditedRecord";
import type { EditorAction } from "../../../hooks/useEditorExit";
import { useLengthValidator } from "../../../hooks/useLengthValidator";
import { useServices } from "../../../hooks/useServices";
import { type TimeForm, useTimeForm } from "../../../hooks/useTimeForm";
import { type Alarm, createDefaultAlarm } from "../../../models/Alarm";
import { EVERY_DAY, MAX_LABEL_LENGTH } from "../../../models/primitives";
import type { StackParamList } from "../../../navigation/types";
import { ALARM_LIST, armEditedAlarm } from "../services/alarmActions";
import { setFajrMode } from "../services/setFajrMode";

interface AlarmEditor {
  form: TimeForm<Alarm>;
  submitForm: EditorAction;
  /** Undefined for a new alarm. */
  deleteAlarm: EditorAction | undefined;
}

export function useAlarmEditor({ alarmId, isFajr }: StackParamList["AlarmEditor"]): AlarmEditor {
  const { t } = useTranslation();
  const services = useServices();
  const validateLabel = useLengthValidator(MAX_LABEL_LENGTH);
  const { initialRecord, submitRecord, deleteRecord } = useEditedRecord(
    ALARM_LIST,
    alarmId,
    createNewAlarm,
  );
  const form = useTimeForm(initialRecord);

  function createNewAlarm(id: string): Alarm {
    const profile = services.store.get(activeProfileAtom);
    const alarm = { ...createDefaultAlarm(id), ...profile.template, profileId: profile.id };
    return isFajr ? { ...alarm, ...setFajrMode(alarm, { isFajr }), days: EVERY_DAY } : alarm;
  }

  function validateSchedule(): string | undefined {
    if (!form.values.isFajr) return form.timeError;
    const hasLocation = services.store.get(prayerConfigAtom) !== null;
    return hasLocation ? undefined : t("alarmForm.fajrNeedsLocation");
  }

  function submitForm(): Promise<boolean> {
    const alarm = armEditedAlarm(services, { ...form.values, label: form.values.label.trim() });
    return submitRecord(alarm, validateLabel(alarm.label) ?? validateSchedule());
  }

  return { form, submitForm, deleteAlarm: deleteRecord };
}
