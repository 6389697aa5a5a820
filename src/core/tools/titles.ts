import type { TFunction } from "i18next";

import type { Habit } from "../../models/Habit";
import type { OneOffEvent } from "../../models/OneOffEvent";
import type { TimerSetup } from "../../models/Timer";
import type { Formatter } from "../i18n/createFormatter";
import { SECOND_MS } from "../time/units";

export function getTimerTitle(
  t: TFunction,
  { formatDuration }: Formatter,
  { label, durationMs }: TimerSetup,
): string {
  return label || t("timers.defaultLabel", { duration: formatDuration(durationMs, SECOND_MS) });
}

export function getEventTitle(t: TFunction, { label }: OneOffEvent): string {
  return label || t("events.defaultLabel");
}

export function getHabitTitle(t: TFunction, { label }: Habit): string {
  return label || t("habits.defaultLabel");
}
