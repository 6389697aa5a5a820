import type { Alarm } from "../../models/Alarm";
import type { PrayerConfig } from "../../models/PrayerConfig";
import type { ScheduledAlarm } from "../platform/Notifier";
import { splitTime } from "../time/localTime";
import { applyLastRing, isRingingOnDate, listRuleOccurrences } from "./alarmOccurrences";
import type { PlanContext } from "./planContext";
import { createScheduledAlarmId } from "./scheduleIds";
import { createWakeStages } from "./soundStages";

export function planAlarms(
  alarms: Alarm[],
  prayerConfig: PrayerConfig | null,
  context: PlanContext,
): ScheduledAlarm[] {
  const { createTexts, settings, t, window } = context;
  const defaultTitle = t("alarms.defaultLabel");
  const fajrTitle = t("alarms.fajrLabel");
  const body = t("alarms.notificationBody");

  return alarms
    .filter(({ enabled }) => enabled)
    .flatMap((alarm) => {
      const ruleOccurrences = listRuleOccurrences(alarm, { window, prayerConfig });
      const occurrences = applyLastRing(alarm, ruleOccurrences, window)
        .filter(({ date }) => isRingingOnDate(alarm, date))
        .map(({ occurrence }) => occurrence);
      if (occurrences.length === 0) return [];

      const isPlainWeekly =
        !alarm.isFajr &&
        occurrences.length === ruleOccurrences.length &&
        occurrences[0] === ruleOccurrences[0]?.occurrence;
      return {
        id: createScheduledAlarmId("alarm", alarm.id),
        kind: "alarm",
        texts: createTexts(alarm.label || (alarm.isFajr ? fajrTitle : defaultTitle), body),
        stages: createWakeStages(alarm, settings),
        occurrences,
        weekly: isPlainWeekly ? { ...splitTime(alarm.time), days: alarm.days } : undefined,
      };
    });
}
