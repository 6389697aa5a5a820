import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, useWindowDimensions } from "react-native";

import { Fill } from "../../../../components/layout";
import type { MonthTableRow } from "../../../../core/prayer/computeMonthTable";
import { MonthDayRow } from "./MonthDayRow";
import { MonthTableHeader } from "./MonthTableHeader";

/** The width that the columns need at a font scale of 1. A wider table scrolls sideways. */
const MIN_TABLE_WIDTH = 340;

const ROW_COUNT_ABOVE_TODAY = 2;

export function MonthTable({ rows, today }: { rows: MonthTableRow[]; today: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - ROW_COUNT_ABOVE_TODAY * layout.height);
    listRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      horizontal
      bounces={false}
      contentContainerStyle={{ flexGrow: 1, width: MIN_TABLE_WIDTH * fontScale }}
    >
      <Fill>
        <MonthTableHeader />
        <ScrollView ref={listRef} role="list" tabIndex={0}>
          {rows.map((row) => (
            <MonthDayRow
              key={row.date}
              row={row}
              isToday={row.date === today}
              onLayout={row.date === today ? scrollToRow : undefined}
            />
          ))}
        </ScrollView>
      </Fill>
    </ScrollView>
  );
}
