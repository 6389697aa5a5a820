import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { CalendarGrid } from "../../../../components/CalendarGrid";
import { Section } from "../../../../components/Section";
import { addDaysToDate, listDates } from "../../../../core/time/localDate";
import { TRACKED_DAY_COUNT } from "../../../../models/PrayerLog";
import { spacing } from "../../../../theme/tokens";
import { TrackerCell } from "./TrackerCell";

interface TrackerGridProps {
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

const Grid = styled.View`
  padding: 0 ${spacing.xs}px;
`;

export function TrackerGrid({ today, selectedDate, onSelect }: TrackerGridProps): ReactNode {
  const { t } = useTranslation();
  const trackedDates = listDates(addDaysToDate(today, 1 - TRACKED_DAY_COUNT), TRACKED_DAY_COUNT);

  return (
    <Section title={t("prayerTracker.history")} footnote={t("prayerTracker.note")}>
      <Grid>
        <CalendarGrid
          dates={trackedDates}
          renderDay={(date) => (
            <TrackerCell
              date={date}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={onSelect}
            />
          )}
        />
      </Grid>
    </Section>
  );
}
