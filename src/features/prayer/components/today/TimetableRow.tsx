import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Fill, Row } from "../../../../components/layout";
import { MAX_TIME_FONT_SCALE } from "../../../../components/TimeText";
import { Touchable } from "../../../../components/Touchable";
import { computePrayerDay } from "../../../../core/prayer/computePrayerDay";
import type { PrayerConfig, PrayerName, PrayerTimeName } from "../../../../models/PrayerConfig";
import { radius, spacing, touchTarget } from "../../../../theme/tokens";
import { usePrayerLog } from "../../hooks/usePrayerLog";
import { PRAYER_ICONS } from "../prayerIcons";
import { PrayerTimeText } from "../PrayerTimeText";

interface TimetableRowProps {
  config: PrayerConfig;
  date: string;
  name: PrayerTimeName;
  isNext: boolean;
}

const Container = styled(Row)<{ $isNext: boolean }>`
  border-radius: ${radius.md}px;
  background-color: ${({ theme, $isNext }) => ($isNext ? theme.colors.primaryContainer : theme.colors.card)};
`;

const Details = styled(Row)`
  flex: 1;
  gap: ${spacing.lg}px;
  padding-inline: ${spacing.md}px ${spacing.xs}px;
`;

const CheckboxSlot = styled.View`
  width: ${touchTarget.standard}px;
  height: ${touchTarget.standard}px;
`;

const CheckboxTarget = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

function DoneCheckbox({ date, name }: { date: string; name: PrayerName }): ReactNode {
  const { t } = useTranslation();
  const { donePrayers, togglePrayer } = usePrayerLog(date);
  const isDone = donePrayers.includes(name);

  return (
    <CheckboxTarget
      role="checkbox"
      aria-label={t(`prayerNames.${name}`)}
      accessibilityHint={t("prayerTracker.title")}
      aria-checked={isDone}
      onPress={() => togglePrayer(name)}
    >
      {isDone ? (
        <AppIcon name="check-circle" color="primary" />
      ) : (
        <AppIcon name="circle-outline" color="outline" />
      )}
    </CheckboxTarget>
  );
}

export function TimetableRow({ config, date, name, isNext }: TimetableRowProps): ReactNode {
  const { t } = useTranslation();
  const { times, isEstimate } = computePrayerDay(config, date);
  const variant = isNext ? "titleMedium" : "bodyLarge";
  const color = isNext ? "onPrimaryContainer" : undefined;

  return (
    <Container $isNext={isNext}>
      <Details accessible>
        <AppIcon name={PRAYER_ICONS[name]} color={color} />
        <Fill>
          <AppText variant={variant} color={color} maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
            {t(`prayerNames.${name}`)}
          </AppText>
        </Fill>
        <PrayerTimeText
          variant={variant}
          color={color}
          epochMs={times[name]}
          timeZone={config.location.timeZone}
          isEstimate={isEstimate[name]}
        />
      </Details>
      <CheckboxSlot>{name !== "sunrise" && <DoneCheckbox date={date} name={name} />}</CheckboxSlot>
    </Container>
  );
}
