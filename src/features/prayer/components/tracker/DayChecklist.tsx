import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Card, Column } from "../../../../components/layout";
import { Touchable } from "../../../../components/Touchable";
import { useFormatter } from "../../../../hooks/useFormatter";
import { PRAYER_NAMES } from "../../../../models/PrayerConfig";
import { radius, spacing, touchTarget } from "../../../../theme/tokens";
import { usePrayerLog } from "../../hooks/usePrayerLog";
import { describeDoneCount } from "../../services/prayerTexts";
import { PRAYER_ICONS } from "../prayerIcons";
import { SectionHeader } from "../SectionHeader";

const CheckboxRow = styled(Card)`
  flex-direction: row;
  padding: ${spacing.md}px ${spacing.xs}px;
`;

const Target = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const Indicator = styled.View<{ $isDone: boolean }>`
  width: ${touchTarget.standard}px;
  height: ${touchTarget.standard}px;
  align-items: center;
  justify-content: center;
  border: 2px solid
    ${({ theme, $isDone }) => ($isDone ? theme.colors.primary : theme.colors.outline)};
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isDone }) => ($isDone ? theme.colors.primary : theme.colors.card)};
`;

export function DayChecklist({ date, today }: { date: string; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { donePrayers, togglePrayer } = usePrayerLog(date);

  return (
    <Column $gap="sm">
      <SectionHeader
        title={formatRelativeDate(date, today)}
        detail={describeDoneCount(t, donePrayers)}
      />
      <CheckboxRow>
        {PRAYER_NAMES.map((name) => {
          const isDone = donePrayers.includes(name);
          const label = t(`prayerNames.${name}`);
          return (
            <Target
              key={name}
              role="checkbox"
              aria-label={label}
              aria-checked={isDone}
              onPress={() => togglePrayer(name)}
            >
              <Indicator $isDone={isDone}>
                {isDone ? (
                  <AppIcon name="check" color="onPrimary" />
                ) : (
                  <AppIcon name={PRAYER_ICONS[name]} />
                )}
              </Indicator>
              <AppText variant="labelMedium" isCentered maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Target>
          );
        })}
      </CheckboxRow>
    </Column>
  );
}
