import type { ScheduledAlarm } from "../../../core/platform/Notifier";
import { computePrayerTimes } from "../../../core/prayer/computePrayerTimes";
import type { PlanContext } from "../../../core/scheduling/planContext";
import { createScheduledAlarmId } from "../../../core/scheduling/scheduleIds";
import { PRAYER_NAMES, type PrayerConfig } from "../../../models/PrayerConfig";

export function planPrayerReminders(
  config: PrayerConfig | null,
  { createTexts, t, window }: PlanContext,
): ScheduledAlarm[] {
  if (config === null) return [];

  return PRAYER_NAMES.filter((name) => config.reminders[name]).map((name) => {
    const id = createScheduledAlarmId("prayer", name);
    // An occurrence id holds the date and not the time, so a changed time never reminds twice.
    // It holds the zone, because a traveller needs the reminder again in the new city.
    const occurrences = window.calendarDays
      .map(({ date }) => ({
        id: `${id}@${date}[${config.location.timeZone}]`,
        epochMs: computePrayerTimes(config, date)[name],
      }))
      .filter(({ epochMs }) => epochMs > window.nowMs);
    return {
      id,
      kind: "reminder",
      texts: createTexts(t(`prayerNames.${name}`), t("prayer.reminderBody")),
      stages: [],
      occurrences,
    };
  });
}
