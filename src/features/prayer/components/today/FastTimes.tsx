import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Card, Column } from "../../../../components/layout";
import { computePrayerDay } from "../../../../core/prayer/computePrayerDay";
import { useFormatter } from "../../../../hooks/useFormatter";
import { spacing } from "../../../../theme/tokens";
import { findFastDate } from "../../services/findFastDate";
import { PrayerTimeText } from "../PrayerTimeText";
import { SectionHeader } from "../SectionHeader";
import type { TodayProps } from "./TodayProps";

const FAST_BOUNDARIES = [
  { name: "fajr", labelKey: "prayer.suhoorEnds" },
  { name: "maghrib", labelKey: "prayer.iftar" },
] as const;

const TileRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.sm}px;
`;

const Tile = styled(Card)`
  flex-grow: 1;
  min-width: 45%;
  padding: ${spacing.md}px ${spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

/** Suhoor and iftar, from the eve of Ramadan until its last Maghrib. */
export function FastTimes({ config, nowMs, today }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const date = findFastDate(config, nowMs);
  if (date === null) return null;
  const { times, isEstimate } = computePrayerDay(config, date);

  return (
    <Column $gap="sm">
      <SectionHeader title={t("hijri.months.ramadan")} detail={formatRelativeDate(date, today)} />
      <TileRow>
        {FAST_BOUNDARIES.map(({ name, labelKey }) => (
          <Tile key={name} accessible role="group">
            <AppText variant="labelLarge" color="onPrimaryContainer">
              {t(labelKey)}
            </AppText>
            <PrayerTimeText
              variant="headlineMedium"
              color="onPrimaryContainer"
              epochMs={times[name]}
              timeZone={config.location.timeZone}
              isEstimate={isEstimate[name]}
            />
          </Tile>
        ))}
      </TileRow>
    </Column>
  );
}
