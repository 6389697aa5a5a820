import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Card, Column } from "../../../../components/layout";
import { computePrayerDay } from "../../../../core/prayer/computePrayerDay";
import { getHijriDate } from "../../../../core/prayer/hijriDate";
import { findNextPrayer } from "../../../../core/prayer/upcomingTimes";
import { useFormatter } from "../../../../hooks/useFormatter";
import { PRAYER_TIME_NAMES } from "../../../../models/PrayerConfig";
import { spacing } from "../../../../theme/tokens";
import { formatHijriDate } from "../../services/prayerTexts";
import { EstimateNote } from "../EstimateNote";
import { SectionHeader } from "../SectionHeader";
import { TimetableRow } from "./TimetableRow";
import type { TodayProps } from "./TodayProps";

const RowGroup = styled(Card)`
  padding: ${spacing.xs}px;
`;

export function TodayTimetable({ config, nowMs, today }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const next = findNextPrayer(config, nowMs);
  const { isEstimate } = computePrayerDay(config, today);
  const hasEstimate = next.isEstimate || Object.values(isEstimate).includes(true);

  return (
    <Column $gap="sm">
      <SectionHeader
        title={formatHijriDate(t, getHijriDate(config, today))}
        detail={formatDate(today, "weekdayDayMonth")}
      />
      <RowGroup>
        {PRAYER_TIME_NAMES.map((name) => (
          <TimetableRow
            key={name}
            config={config}
            date={today}
            name={name}
            isNext={next.date === today && next.name === name}
          />
        ))}
      </RowGroup>
      {hasEstimate && <EstimateNote ruleId={config.highLatitudeRule} />}
    </Column>
  );
}
