import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Card, Column } from "../../../../components/layout";
import { findTahajjudWindow } from "../../../../core/prayer/upcomingTimes";
import { spacing } from "../../../../theme/tokens";
import { PrayerTimeText } from "../PrayerTimeText";
import { SectionHeader } from "../SectionHeader";
import type { TodayProps } from "./TodayProps";

const RangeCard = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const IconSlot = styled.View`
  margin-inline-end: ${spacing.sm}px;
`;

export function TahajjudCard({ config, nowMs }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const { startMs, endMs, isEstimate } = findTahajjudWindow(config, nowMs);
  const timeProps = { timeZone: config.location.timeZone, isEstimate };

  return (
    <Column $gap="sm" accessible role="group">
      <SectionHeader title={t("prayer.tahajjud")} detail={t("prayer.lastThird")} />
      <RangeCard>
        <IconSlot>
          <AppIcon name="star-crescent" />
        </IconSlot>
        <PrayerTimeText variant="titleLarge" epochMs={startMs} {...timeProps} />
        <AppText variant="titleLarge" color="onSurfaceVariant">
          –
        </AppText>
        <PrayerTimeText variant="titleLarge" epochMs={endMs} {...timeProps} />
      </RangeCard>
    </Column>
  );
}
