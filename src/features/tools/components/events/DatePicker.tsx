import { type ReactNode, useState } from "react";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { CalendarGrid } from "../../../../components/CalendarGrid";
import { MonthSelector } from "../../../../components/MonthSelector";
import { Touchable } from "../../../../components/Touchable";
import { addMonths, getMonthOfDate, listMonthDates } from "../../../../core/time/calendarMonth";
import { parseLocalDate } from "../../../../core/time/localDate";
import { useFormatter } from "../../../../hooks/useFormatter";
import { radius, spacing, touchTarget } from "../../../../theme/tokens";

/** The weekdays and up to six weeks. */
const MAX_ROW_COUNT = 7;

/** Each date is YYYY-MM-DD. */
export interface DatePickerProps {
  value: string;
  today: string;
  onChange: (date: string) => void;
}

const Container = styled.View`
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.md}px;
`;

// A constant height keeps the month buttons under the finger while the user pages through months.
const Grid = styled.View`
  min-height: ${MAX_ROW_COUNT * touchTarget.standard}px;
`;

const DayButton = styled(Touchable)<{ $isSelected: boolean; $isToday: boolean }>`
  justify-content: center;
  height: ${touchTarget.standard}px;
  border: 1px solid
    ${({ theme, $isToday }) => ($isToday ? theme.colors.primary : theme.colors.card)};
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.card)};
`;

/** A month calendar that offers `today` and every later date. */
export function DatePicker({ value, today, onChange }: DatePickerProps): ReactNode {
  const { formatDate, localizeDigits } = useFormatter();
  const [selectedMonth, selectMonth] = useState<string>();
  const month = selectedMonth ?? getMonthOfDate(value < today ? today : value);

  function renderDay(date: string): ReactNode {
    const isSelected = date === value;
    return (
      <DayButton
        role="radio"
        aria-label={formatDate(date, "full")}
        aria-checked={isSelected}
        disabled={date < today}
        $isSelected={isSelected}
        $isToday={date === today}
        onPress={() => onChange(date)}
      >
        <AppText
          variant="bodyLarge"
          color={isSelected ? "onPrimary" : "onSurface"}
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {localizeDigits(parseLocalDate(date).day)}
        </AppText>
      </DayButton>
    );
  }

  return (
    <Container>
      <MonthSelector
        month={month}
        previousMonth={month > getMonthOfDate(today) ? addMonths(month, -1) : undefined}
        nextMonth={addMonths(month, 1)}
        onSelect={selectMonth}
      />
      <Grid role="radiogroup">
        <CalendarGrid dates={listMonthDates(month)} renderDay={renderDay} />
      </Grid>
    </Container>
  );
}
