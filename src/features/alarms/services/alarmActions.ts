import { alarmListAtom } from "../../../atoms/alarms";
import { prayerConfigAtom } from "../../../atoms/prayer";
import type { Services } from "../../../atoms/Services";
import { type AlarmCalendar, armAlarm } from "../../../core/scheduling/alarmOccurrences";
import { removeRecord, upsertRecord } from "../../../core/storage/records";
import type { Alarm } from "../../../models/Alarm";
import { createAlarmCalendar, summarizeAlarm } from "./summarizeAlarm";

function getCurrentCalendar({ clock, store }: Services): AlarmCalendar {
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

/** Stores `edited` and switches it on. A skip survives an edit that leaves the rule unchanged. */
export function saveAlarm(services: Services, edited: Alarm): Promise<void> {
  return alarmListAtom.update(services, (alarms) => {
    // The stored alarm may have rung while the editor was open.
    const stored = alarms.find(({ id }) => id === edited.id) ?? edited;
    const armed = armAlarm({ ...edited, lastRing: stored.lastRing }, getCurrentCalendar(services));
    const keepsSkip = stored.enabled && hasSameRepeatRule(stored, edited);
    return upsertRecord(alarms, { ...armed, skippedDate: keepsSkip ? stored.skippedDate : null });
  });
}

/** Sets each alarm's switch to `getIsOn(alarm)`. Undefined leaves that alarm as it is. */
export function switchAlarms(
  services: Services,
  getIsOn: (alarm: Alarm) => boolean | undefined,
): Promise<void> {
  const calendar = getCurrentCalendar(services);

  function switchAlarm(alarm: Alarm): Alarm {
    const isOn = getIsOn(alarm);
    if (isOn === undefined) return alarm;
    if (!isOn) return { ...alarm, enabled: false };
    return summarizeAlarm(alarm, calendar).nextRing === null ? armAlarm(alarm, calendar) : alarm;
  }

  return alarmListAtom.update(services, (alarms) => alarms.map(switchAlarm));
}

export function setSkippedDate(
  services: Services,
  alarmId: string,
  skippedDate: string | null,
): Promise<void> {
  return alarmListAtom.update(services, (alarms) =>
    alarms.map((alarm) => (alarm.id === alarmId ? { ...alarm, skippedDate } : alarm)),
  );
}

export function removeAlarm(services: Services, alarmId: string): Promise<void> {
  return alarmListAtom.update(services, (alarms) => removeRecord(alarms, alarmId));
}

export function reinsertAlarm(services: Services, alarm: Alarm): Promise<void> {
  return alarmListAtom.update(services, (alarms) => upsertRecord(alarms, alarm));
}
