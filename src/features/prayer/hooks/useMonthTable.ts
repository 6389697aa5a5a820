import { useMemo, useState } from "react";

import { computeMonthTable, type MonthTableRow } from "../../../core/prayer/computeMonthTable";
import { addMonths, getMonthOfDate } from "../../../core/time/calendarMonth";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { useLocationClock } from "./useLocationClock";

/** Each month is YYYY-MM. */
interface MonthTableState {
  today: string;
  month: string;
  previousMonth: string;
  nextMonth: string;
  rows: MonthTableRow[];
  /** Undefined selects the current month. */
  selectMonth: (month: string | undefined) => void;
}

export function useMonthTable(config: PrayerConfig): MonthTableState {
  const { today } = useLocationClock(config);
  const [selectedMonth, selectMonth] = useState<string>();
  const month = selectedMonth ?? getMonthOfDate(today);
  const rows = useMemo(() => computeMonthTable(config, month), [config, month]);

  return {
    today,
    month,
    previousMonth: addMonths(month, -1),
    nextMonth: addMonths(month, 1),
    rows,
    selectMonth,
  };
}
