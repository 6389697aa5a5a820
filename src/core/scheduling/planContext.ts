import type { TFunction } from "i18next";

import type { ClockReading } from "../../models/ClockReading";
import type { Settings } from "../../models/Settings";
import type { Formatter } from "../i18n/createFormatter";
import type { Clock } from "../platform/Clock";
import type { ScheduledAlarmTexts } from "../platform/Notifier";
import { readClock } from "../time/readClock";
import { createPlanningWindow, PLANNED_DAY_COUNT, type PlanningWindow } from "./planningWindow";

interface PlanInputs {
  clock: Clock;
  formatter: Formatter;
  settings: Settings;
  t: TFunction;
}

/** What every planner needs besides its own records. */
export interface PlanContext extends Omit<PlanInputs, "clock"> {
  window: PlanningWindow;
  now: ClockReading;
  createTexts: (title: string, body: string) => ScheduledAlarmTexts;
}

export function createPlanContext({ clock, formatter, settings, t }: PlanInputs): PlanContext {
  const sharedTexts = {
    openAction: t("common.open"),
    stopAction: t("common.stop"),
    sumPrompt: t("system.sumPrompt"),
    sumIncorrect: t("system.sumIncorrect"),
    sumSubmit: t("numberPad.submit"),
    sumDelete: t("numberPad.erase"),
    missedTitle: t("system.missedTitle"),
    scheduleExpiry: t("system.scheduleExpiry"),
    ringChannelName: t("tabs.Alarms"),
    reminderChannelName: t("system.reminderChannelName"),
  };

  return {
    formatter,
    settings,
    t,
    window: createPlanningWindow(clock.getNowMs(), clock.getTimeZone(), PLANNED_DAY_COUNT),
    now: readClock(clock),
    createTexts: (title, body) => ({ ...sharedTexts, title, body }),
  };
}
