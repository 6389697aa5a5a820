import type { ReactNode } from "react";
import styled from "styled-components/native";

import { useFormatter } from "../hooks/useFormatter";
import { radius, touchTarget } from "../theme/tokens";
import { AppText } from "./AppText";
import { Row } from "./layout";
import { Touchable } from "./Touchable";

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  value: number[];
  onChange: (days: number[]) => void;
}

const Target = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  height: ${touchTarget.standard}px;
`;

const Chip = styled.View<{ $isSelected: boolean }>`
  justify-content: center;
  width: 42px;
  height: 42px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.surfaceVariant)};
`;

/** Needs the full width of the page, so it does not go inside a card. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const formatter = useFormatter();

  function toggleWeekday(weekday: number): void {
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort(),
    );
  }

  return (
    <Row>
      {formatter.orderedWeekdays.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Target
            key={weekday}
            role="checkbox"
            aria-label={formatter.formatWeekday(weekday, "weekdayLong")}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
          >
            <Chip $isSelected={isSelected}>
              <AppText
                variant="labelLarge"
                color={isSelected ? "onPrimary" : "onSurface"}
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {formatter.formatWeekday(weekday, "weekdayNarrow")}
              </AppText>
            </Chip>
          </Target>
        );
      })}
    </Row>
  );
}
