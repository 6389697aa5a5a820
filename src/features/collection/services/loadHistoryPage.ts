import type { Morning } from "../../../models/Morning";
import { type HistoryServices, listHistoryMonths, listMonthMornings } from "./morningHistory";

export interface HistoryPage {
  /** Undefined if the history is empty. */
  month?: string;
  /** The nearest months that have mornings. */
  previousMonth?: string;
  nextMonth?: string;
  mornings: Morning[];
}

/** Loads `requestedMonth`, or else the newest month. */
export async function loadHistoryPage(
  services: HistoryServices,
  requestedMonth?: string,
): Promise<HistoryPage> {
  const months = await listHistoryMonths(services);
  const month = requestedMonth ?? months[0];
  if (month === undefined) return { mornings: [] };

  return {
    month,
    previousMonth: months.find((other) => other < month),
    nextMonth: months.filter((other) => other > month).at(-1),
    mornings: await listMonthMornings(services, month),
  };
}
