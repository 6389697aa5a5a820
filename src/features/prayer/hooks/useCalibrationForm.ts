import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { snackbarMessageAtom } from "../../../atoms/snackbar";
import { calibratePrayerOffsets } from "../../../core/prayer/calibratePrayerOffsets";
import { computePrayerTimes } from "../../../core/prayer/computePrayerTimes";
import { NO_OFFSETS } from "../../../core/prayer/timeRecords";
import { toLocalDate, toLocalTime } from "../../../core/time/zonedTime";
import { useFormatter } from "../../../hooks/useFormatter";
import { useServices } from "../../../hooks/useServices";
import {
  PRAYER_TIME_NAMES,
  type PrayerConfig,
  type PrayerTimeName,
} from "../../../models/PrayerConfig";
import { describeCalibrationError } from "../services/inputErrorTexts";
import { usePrayerConfigActions } from "./usePrayerConfigActions";

interface CalibrationField {
  name: PrayerTimeName;
  /** What the user typed, or else the current time. */
  text: string;
  offsetMin: number;
  errorMessage: string | undefined;
}

interface CalibrationForm {
  /** The date on which the form opened. It stays the same past midnight. */
  date: string;
  fields: CalibrationField[];
  hasChanges: boolean;
  changeText: (name: PrayerTimeName, text: string) => void;
  resetOffsets: () => Promise<void>;
  submitForm: () => Promise<boolean>;
}

export function useCalibrationForm(config: PrayerConfig): CalibrationForm {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatter = useFormatter();
  const showMessage = useSetAtom(snackbarMessageAtom);
  const { saveConfig } = usePrayerConfigActions();
  const { timeZone } = config.location;
  const [date] = useState(() => toLocalDate(clock.getNowMs(), timeZone));
  const [typedTimes, setTypedTimes] = useState<Partial<Record<PrayerTimeName, string>>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const result = calibratePrayerOffsets(config, date, typedTimes);
  const fieldErrors = result.isOk ? [] : result.errors.filter((error) => error.cause !== "noTimes");

  /** Calibrates one field alone, so that an incomplete time in another field does not hide it. */
  function previewOffsetMin(name: PrayerTimeName): number {
    const text = typedTimes[name];
    if (!text?.trim()) return config.offsetsMin[name];
    const preview = calibratePrayerOffsets(config, date, { [name]: text });
    return preview.isOk ? preview.config.offsetsMin[name] : 0;
  }

  function createField(name: PrayerTimeName): CalibrationField {
    const currentTime = toLocalTime(computePrayerTimes(config, date)[name], timeZone);
    const error = isSubmitted
      ? fieldErrors.find((candidate) => candidate.name === name)
      : undefined;
    return {
      name,
      text: typedTimes[name] ?? formatter.formatTimeParts(currentTime).digits,
      offsetMin: previewOffsetMin(name),
      errorMessage: error && describeCalibrationError(t, formatter, error),
    };
  }

  async function resetOffsets(): Promise<void> {
    if (await saveConfig({ ...config, offsetsMin: NO_OFFSETS })) setTypedTimes({});
  }

  async function submitForm(): Promise<boolean> {
    showMessage(null);
    if (result.isOk) return saveConfig(result.config);
    const [error] = fieldErrors;
    if (error === undefined) return true;

    setIsSubmitted(true);
    // The keyboard may cover the invalid field.
    showMessage({
      text: `${t(`prayerNames.${error.name}`)}: ${describeCalibrationError(t, formatter, error)}`,
    });
    return false;
  }

  return {
    date,
    fields: PRAYER_TIME_NAMES.map(createField),
    hasChanges: Object.keys(typedTimes).length > 0,
    changeText: (name, text) => setTypedTimes((current) => ({ ...current, [name]: text })),
    resetOffsets,
    submitForm,
  };
}
