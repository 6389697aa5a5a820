import { parseDate } from "@internationalized/date";
import { useMemo, useState } from "react";

import { computeMonthTable, type MonthTableRow } from "../../../core/prayer/computeMonthTable";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { useLocationClock } from "./useLocationClock";

interface MonthTableState {
  today: string;
  /** YYYY-MM */
  month: string;
  rows: MonthTableRow[];
  /** The number of months from the current month to `month`. */
  monthOffset: number;
  setMonthOffset: (monthOffset: number) => void;
}

export function useMonthTable(config: PrayerConfig): MonthTableState {
  const { today } = useLocationClock(config);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = parseDate(today).add({ months: monthOffset }).toString().slice(0, 7);
  const rows = useMemo(() => computeMonthTable(config, month), [config, month]);

  return { today, month, rows, monthOffset, setMonthOffset };
}
