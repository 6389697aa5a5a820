import type { ReactNode } from "react";
import styled from "styled-components/native";

import { groupDatesByWeek } from "../core/time/calendarMonth";
import { useFormatter } from "../hooks/useFormatter";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Column, Fill } from "./layout";

interface CalendarGridProps {
  /** Consecutive YYYY-MM-DD dates. */
  dates: string[];
  renderDay: (date: string) => ReactNode;
}

const WeekRow = styled.View`
  flex-direction: row;
`;

const WeekdayLabel = styled(AppText)`
  flex: 1;
  padding: ${spacing.sm}px 0;
`;

/** Lays `dates` out in weeks, under the initials of the weekdays. */
export function CalendarGrid({ dates, renderDay }: CalendarGridProps): ReactNode {
  const { formatWeekday, orderedWeekdays } = useFormatter();

  return (
    <Column>
      <WeekRow aria-hidden>
        {orderedWeekdays.map((weekday) => (
          <WeekdayLabel
            key={weekday}
            variant="labelMedium"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {formatWeekday(weekday, "weekdayNarrow")}
          </WeekdayLabel>
        ))}
      </WeekRow>
      {groupDatesByWeek(dates, orderedWeekdays).map((weekDates, weekIndex) => (
        <WeekRow key={weekIndex}>
          {weekDates.map((date, columnIndex) => (
            <Fill key={columnIndex}>{date !== null && renderDay(date)}</Fill>
          ))}
        </WeekRow>
      ))}
    </Column>
  );
}
