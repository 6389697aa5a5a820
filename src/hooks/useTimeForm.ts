import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { uses24HourClockAtom } from "../atoms/localization";
import { describeTimeError } from "../components/TimeField";
import { createTimeDraft, parseTimeDraft, type TimeDraft } from "../core/time/timeDraft";

export interface TimeForm<Values> {
  /** `values.time` is the last valid time. */
  values: Values;
  timeDraft: TimeDraft;
  timeError: string | undefined;
  hasChanges: boolean;
  changeValues: (changes: Partial<Values>) => void;
  changeTime: (timeDraft: TimeDraft) => void;
}

/** Holds the values of a form that has a `TimeField`. */
export function useTimeForm<Values extends { time: string }>(
  initialValues: Values,
): TimeForm<Values> {
  const { t } = useTranslation();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [values, setValues] = useState(initialValues);
  const [typedDraft, setTypedDraft] = useState<TimeDraft | null>(null);

  const isTypedInCurrentFormat =
    typedDraft !== null && (typedDraft.period === null) === uses24HourClock;
  const timeDraft = isTypedInCurrentFormat
    ? typedDraft
    : createTimeDraft(values.time, { uses24HourClock });
  const timeError = describeTimeError(t, timeDraft);

  return {
    values,
    timeDraft,
    timeError,
    hasChanges: timeError !== undefined || JSON.stringify(values) !== JSON.stringify(initialValues),
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    changeTime(draft) {
      setTypedDraft(draft);
      setValues((current) => ({ ...current, time: parseTimeDraft(draft).time ?? current.time }));
    },
  };
}
