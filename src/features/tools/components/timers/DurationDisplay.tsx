import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Fill, LeftToRight } from "../../../../components/layout";
import {
  DURATION_UNITS,
  type DurationUnit,
  splitDurationEntry,
} from "../../../../core/tools/durationEntry";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { useFormatter } from "../../../../hooks/useFormatter";
import { spacing } from "../../../../theme/tokens";

const DIGITS_PER_UNIT = 2;

const UnitRow = styled(LeftToRight)`
  flex-direction: row;
  padding: 0 ${spacing.lg}px;
`;

function Separator(): ReactNode {
  return (
    <AppText variant="displayLarge" color="outline" allowFontScaling={false}>
      :
    </AppText>
  );
}

/** Shows the digits of the timer pad as hours, minutes and seconds. */
export function DurationDisplay({ entry }: { entry: string }): ReactNode {
  const { t } = useTranslation();
  const { localizeDigits } = useFormatter();
  const digitsByUnit = splitDurationEntry(entry);
  const firstEnteredIndex = DURATION_UNITS.length - Math.ceil(entry.length / DIGITS_PER_UNIT);
  const label = DURATION_UNITS.map(
    (unit) => `${t(`timers.${unit}`)}: ${Number(digitsByUnit[unit])}`,
  ).join(", ");
  useAnnouncement(entry === "" ? null : label);

  function renderUnit(unit: DurationUnit): ReactNode {
    const isEntered = DURATION_UNITS.indexOf(unit) >= firstEnteredIndex;
    return (
      <Fill>
        <AppText
          variant="displayLarge"
          color={isEntered ? "primary" : "outline"}
          isCentered
          allowFontScaling={false}
        >
          {localizeDigits(digitsByUnit[unit])}
        </AppText>
        <AppText
          variant="bodySmall"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {t(`timers.${unit}`)}
        </AppText>
      </Fill>
    );
  }

  return (
    <UnitRow accessible role="timer" aria-label={label}>
      {renderUnit("hours")}
      <Separator />
      {renderUnit("minutes")}
      <Separator />
      {renderUnit("seconds")}
    </UnitRow>
  );
}
