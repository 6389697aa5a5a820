import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { addMinutesToTime } from "../core/time/localTime";
import { createTimeDraft, parseTimeDraft, type TimeDraft } from "../core/time/timeDraft";
import { useAnnounce } from "../hooks/useAnnouncement";
import { useFormatter } from "../hooks/useFormatter";
import { radius } from "../theme/tokens";
import { typography } from "../theme/typography";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { IconAction } from "./IconAction";
import { CenteredColumn, LeftToRight, Row } from "./layout";
import { SegmentedControl } from "./SegmentedControl";

const STEP_MINUTES = { hour: 60, minute: 1 };
const PERIODS = ["am", "pm"] as const;

interface TimeFieldProps {
  value: TimeDraft;
  onChange: (value: TimeDraft) => void;
}

const DigitInput = styled.TextInput<{ $isInvalid: boolean }>`
  width: 88px;
  height: 80px;
  padding: 0;
  border-radius: ${radius.md}px;
  background-color: ${({ theme, $isInvalid }) => ($isInvalid ? theme.colors.errorContainer : theme.colors.primaryContainer)};
  color: ${({ theme, $isInvalid }) => ($isInvalid ? theme.colors.onErrorContainer : theme.colors.onPrimaryContainer)};
  font-family: ${typography.displayLarge.fontFamily};
  font-size: ${typography.displayLarge.fontSize}px;
  text-align: center;
`;

export function describeTimeError(t: TFunction, draft: TimeDraft): string | undefined {
  const { violatedRange } = parseTimeDraft(draft);
  if (violatedRange === null) return undefined;
  return t("time.outOfRange", { ...violatedRange, field: t(`time.${violatedRange.field}`) });
}

/** Edits a time by typing or stepping, and says why an invalid one is invalid. */
export function TimeField({ value, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, localizeDigits } = useFormatter();
  const announceText = useAnnounce();
  const { time, violatedRange } = parseTimeDraft(value);

  function stepTime(minuteCount: number): void {
    if (time === null) return;
    const nextTime = addMinutesToTime(time, minuteCount);
    onChange(createTimeDraft(nextTime, { uses24HourClock: value.period === null }));
    void announceText(formatTime(nextTime));
  }

  function renderInput(name: "hour" | "minute"): ReactNode {
    const textKey = `${name}Text` as const;
    const field = t(`time.${name}`);
    return (
      <CenteredColumn>
        <IconAction
          icon="chevron-up"
          label={t("time.increase", { field })}
          disabled={time === null}
          onPress={() => stepTime(STEP_MINUTES[name])}
        />
        <DigitInput
          aria-label={field}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={2}
          selectTextOnFocus
          allowFontScaling={false}
          $isInvalid={violatedRange?.field === name}
          value={localizeDigits(value[textKey])}
          onChangeText={(text: string) => onChange({ ...value, [textKey]: text })}
        />
        <IconAction
          icon="chevron-down"
          label={t("time.decrease", { field })}
          disabled={time === null}
          onPress={() => stepTime(-STEP_MINUTES[name])}
        />
      </CenteredColumn>
    );
  }

  return (
    <CenteredColumn>
      <LeftToRight>
        <Row $gap="sm">
          {renderInput("hour")}
          <AppText aria-hidden variant="displayMedium" allowFontScaling={false}>
            :
          </AppText>
          {renderInput("minute")}
          {value.period !== null && (
            <SegmentedControl
              direction="column"
              options={PERIODS.map((period) => ({ value: period, label: t(`time.${period}`) }))}
              value={value.period}
              onChange={(period) => onChange({ ...value, period })}
            />
          )}
        </Row>
      </LeftToRight>
      <FieldError message={describeTimeError(t, value)} />
    </CenteredColumn>
  );
}
