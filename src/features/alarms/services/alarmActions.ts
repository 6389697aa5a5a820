import { alarmListAtom } from "../../../atoms/alarms";
import { prayerConfigAtom } from "../../../atoms/prayer";
import { updateListRecords } from "../../../atoms/recordLists";
import type { Services } from "../../../atoms/Services";
import type { AlarmCalendar } from "../../../core/scheduling/alarmOccurrences";
import { armAlarm } from "../../../core/scheduling/armAlarm";
import { type Alarm, MAX_ALARM_COUNT } from "../../../models/Alarm";
import { createAlarmCalendar, hasNextRing } from "./summarizeAlarm";

export const ALARM_LIST = { listAtom: alarmListAtom, limit: MAX_ALARM_COUNT };

export function getCurrentCalendar({ clock, store }: Services): AlarmCalendar {
  return createAlarmCalendar(clock.getNowMs(), clock.getTimeZone(), store.get(prayerConfigAtom));
}

function hasSameRepeatRule(left: Alarm, right: Alarm): boolean {
  return (
    left.days.length > 0 &&
    left.days.join() === right.days.join() &&
    left.time === right.time &&
    left.isFajr === right.isFajr
  );
}

/** Switches `edited` on, as saving does. A skip survives an edit that leaves the rule unchanged. */
export function armEditedAlarm(services: Services, edited: Alarm): Alarm {
  // The stored alarm may have rung while the editor was open.
  const stored = services.store.get(alarmListAtom).find(({ id }) => id === edited.id) ?? edited;
  const armed = armAlarm({ ...edited, lastRing: stored.lastRing }, getCurrentCalendar(services));
  const keepsSkip = stored.enabled && hasSameRepeatRule(stored, edited);
  return { ...armed, skippedDate: keepsSkip ? stored.skippedDate : null };
}

/** Sets each alarm's switch to `getIsOn(alarm)`. Undefined leaves that alarm as it is. */
export function switchAlarms(
  services: Services,
  getIsOn: (alarm: Alarm) => boolean | undefined,
): Promise<void> {
  const calendar = getCurrentCalendar(services);

  return updateListRecords(services, alarmListAtom, (alarm) => {
    const isOn = getIsOn(alarm);
    if (isOn === undefined) return alarm;
    if (!isOn) return { ...alarm, enabled: false };
    return hasNextRing(alarm, calendar) ? alarm : armAlarm(alarm, calendar);
  });
}

export function setSkippedDate(
  services: Services,
  alarmId: string,
  skippedDate: string | null,
): Promise<void> {
  return updateListRecords(services, alarmListAtom, (alarm) =>
    alarm.id === alarmId ? { ...alarm, skippedDate } : alarm,
  );
}
