import { updateListRecords } from "../../../atoms/recordLists";
import type { Services } from "../../../atoms/Services";
import { stopwatchRecordAtom, timerListAtom } from "../../../atoms/tools";
import { readClock } from "../../../core/time/readClock";
import { appendLap } from "../../../core/tools/laps";
import { pauseCounter, rebaseCounter, startCounter } from "../../../core/tools/timeCounter";
import { extendCountdown, resetCountdown, startCountdown } from "../../../core/tools/timers";
import { INITIAL_STOPWATCH, type Stopwatch } from "../../../models/Stopwatch";
import type { Timer } from "../../../models/Timer";

const TIMER_COMMANDS = {
  start: startCountdown,
  pause: pauseCounter<Timer>,
  extend: extendCountdown,
  reset: resetCountdown,
};

const STOPWATCH_COMMANDS = {
  start: startCounter<Stopwatch>,
  pause: pauseCounter<Stopwatch>,
  addLap: appendLap,
  reset: () => INITIAL_STOPWATCH,
};

export type TimerCommand = keyof typeof TIMER_COMMANDS;
export type StopwatchCommand = keyof typeof STOPWATCH_COMMANDS;

export function runTimerCommand(
  services: Services,
  timerId: string,
  command: TimerCommand,
): Promise<void> {
  const now = readClock(services.clock);
  const deadlineId = services.random.createUuid();
  return updateListRecords(services, timerListAtom, (timer) =>
    timer.id === timerId ? TIMER_COMMANDS[command](timer, now, deadlineId) : timer,
  );
}

export function runStopwatchCommand(services: Services, command: StopwatchCommand): Promise<void> {
  return stopwatchRecordAtom.update(services, (stopwatch) =>
    STOPWATCH_COMMANDS[command](stopwatch, readClock(services.clock)),
  );
}

/** Stores a new clock reading for each counter that ran through a reboot or a clock change. */
export async function rebaseRunningCounters(services: Services): Promise<void> {
  const now = readClock(services.clock);
  const stopwatch = services.store.get(stopwatchRecordAtom);
  const rebasedStopwatch = rebaseCounter(stopwatch, now);

  await Promise.all([
    updateListRecords(services, timerListAtom, (timer) => rebaseCounter(timer, now)),
    rebasedStopwatch !== stopwatch && stopwatchRecordAtom.update(services, () => rebasedStopwatch),
  ]);
}
