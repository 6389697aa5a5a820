import { alarmListAtom } from "../../../atoms/alarms";
import { prayerConfigAtom } from "../../../atoms/prayer";
import type { Services } from "../../../atoms/Services";
import type { Unsubscribe } from "../../../core/platform/events";
import { switchAlarms } from "./alarmActions";
import { createAlarmCalendar, summarizeAlarm } from "./summarizeAlarm";

/** Moves a one-time Fajr alarm to the next Fajr when a new setting puts its time in the past. */
export function watchPrayerConfig(services: Services): Unsubscribe {
  const { clock, logError, store } = services;
  let previousConfig = store.get(prayerConfigAtom);

  return store.sub(prayerConfigAtom, () => {
    const previousCalendar = createAlarmCalendar(
      clock.getNowMs(),
      clock.getTimeZone(),
      previousConfig,
    );
    previousConfig = store.get(prayerConfigAtom);
    const pendingAlarms = store
      .get(alarmListAtom)
      .filter((alarm) => alarm.isFajr && alarm.days.length === 0)
      .filter((alarm) => summarizeAlarm(alarm, previousCalendar).nextRing !== null);
    if (pendingAlarms.length === 0 || store.get(prayerConfigAtom) === null) return;

    switchAlarms(services, (alarm) => (pendingAlarms.includes(alarm) ? true : undefined)).catch(
      (error) => logError("Rearming the one-time Fajr alarms failed", error),
    );
  });
}
