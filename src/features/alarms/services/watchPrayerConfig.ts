import { alarmListAtom } from "../../../atoms/alarms";
import { prayerConfigAtom } from "../../../atoms/prayer";
import { updateListRecords } from "../../../atoms/recordLists";
import type { Services } from "../../../atoms/Services";
import type { Unsubscribe } from "../../../core/platform/events";
import { armAlarm, requestRepeat } from "../../../core/scheduling/armAlarm";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { getCurrentCalendar } from "./alarmActions";
import { hasNextRing } from "./summarizeAlarm";

function updateFajrAlarms(
  services: Services,
  previousConfig: PrayerConfig,
  config: PrayerConfig,
): Promise<void> {
  const calendar = getCurrentCalendar(services);
  const previousCalendar = { ...calendar, prayerConfig: previousConfig };
  const hasZoneChanged = config.location.timeZone !== previousConfig.location.timeZone;

  return updateListRecords(services, alarmListAtom, (alarm) => {
    if (!alarm.isFajr) return alarm;
    // A traveller who was woken at the previous city's Fajr still needs the local one.
    if (alarm.days.length > 0) return hasZoneChanged ? requestRepeat(alarm, calendar) : alarm;

    const hasMovedIntoPast = hasNextRing(alarm, previousCalendar) && !hasNextRing(alarm, calendar);
    return hasMovedIntoPast ? armAlarm(alarm, calendar) : alarm;
  });
}

/** Keeps each Fajr alarm due at the next Fajr when the location or the calculation changes. */
export function watchPrayerConfig(services: Services): Unsubscribe {
  const { logError, store } = services;
  let config = store.get(prayerConfigAtom);

  return store.sub(prayerConfigAtom, () => {
    const previousConfig = config;
    config = store.get(prayerConfigAtom);
    if (previousConfig === null || config === null) return;

    updateFajrAlarms(services, previousConfig, config).catch((error) =>
      logError("Updating the Fajr alarms failed", error),
    );
  });
}
