import { hasScheduleFailedAtom } from "../atoms/schedule";
import type { Services } from "../atoms/Services";
import { timeZoneAtom } from "../atoms/system";
import type { Unsubscribe } from "../core/platform/events";
import { hasClockChanged } from "../core/time/clockReadings";
import { readClock } from "../core/time/readClock";

const POLL_INTERVAL_MS = 30_000;

/**
 * Calls `onInvalid` while the last sync has failed, and after the clock or the time zone changes.
 * It polls, because iOS reports neither change to the JavaScript of an app that stays open.
 */
export function watchScheduleValidity(
  { clock, store }: Services,
  onInvalid: () => void,
): Unsubscribe {
  let previousReading = readClock(clock);

  const interval = setInterval(() => {
    const reading = readClock(clock);
    const isInvalid =
      store.get(hasScheduleFailedAtom) ||
      hasClockChanged(previousReading, reading) ||
      clock.getTimeZone() !== store.get(timeZoneAtom);
    previousReading = reading;
    if (isInvalid) onInvalid();
  }, POLL_INTERVAL_MS);

  return () => clearInterval(interval);
}
