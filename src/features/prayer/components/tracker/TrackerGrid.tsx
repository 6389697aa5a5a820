import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Fill } from "../../../../components/layout";
import { Section } from "../../../../components/Section";
import { groupDatesByWeek } from "../../../../core/time/calendarMonth";
import { addDaysToDate, listDates } from "../../../../core/time/localDate";
import { useFormatter } from "../../../../hooks/useFormatter";
import { TRACKED_DAY_COUNT } from "../../../../models/PrayerLog";
import { spacing } from "../../../../theme/tokens";
import { TrackerCell } from "./TrackerCell";

interface TrackerGridProps {
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

const WeekRow = styled.View`
  flex-direction: row;
  padding: 2px ${spacing.xs}px;
`;

const WeekdayLabel = styled(AppText)`
  flex: 1;
  padding: ${spacing.xs}px 0;
`;

export function TrackerGrid({ today, selectedDate, onSelect }: TrackerGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, orderedWeekdays } = useFormatter();
  const trackedDates = listDates(addDaysToDate(today, 1 - TRACKED_DAY_COUNT), TRACKED_DAY_COUNT);

  return (
    <Section title={t("prayerTracker.history")} footnote={t("prayerTracker.note")}>
      <WeekRow aria-hidden>
        {orderedWeekdays.map((weekday) => (
          <WeekdayLabel key={weekday} variant="labelMedium" color="onSurfaceVariant" isCentered>
            {formatWeekday(weekday, "weekdayNarrow")}
          </WeekdayLabel>
        ))}
      </WeekRow>
      {groupDatesByWeek(trackedDates, orderedWeekdays).map((dates, weekIndex) => (
        <WeekRow key={weekIndex}>
          {dates.map((date, columnIndex) => (
            <Fill key={columnIndex}>
              {date !== null && (
                <TrackerCell
                  date={date}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              )}
            </Fill>
          ))}
        </WeekRow>
      ))}
    </Section>
  );
}
