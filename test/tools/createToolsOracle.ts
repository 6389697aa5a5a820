import type { Clock } from "../../src/core/platform/Clock";
import { getWeekday, listDates } from "../../src/core/time/localDate";
import { DAY_MS, MINUTE_MS } from "../../src/core/time/units";
import { toEpochMs, toLocalDate } from "../../src/core/time/zonedTime";
import type { TimerCommand } from "../../src/features/tools/services/counterCommands";
import type { Habit } from "../../src/models/Habit";
import type { OneOffEvent } from "../../src/models/OneOffEvent";

/** Covers the largest change of local time that one step of a test makes. */
const LOOKAHEAD_DAY_COUNT = 5;

interface ExpectedTimer {
  durationMs: number;
  remainingMs: number;
  isRunning: boolean;
}

/** Predicts what fires, without the planners, the storage or the monotonic clock. */
export function createToolsOracle(clock: Clock) {
  const timers = new Map<string, ExpectedTimer>();
  const events = new Map<string, OneOffEvent>();
  const habits = new Map<string, Habit>();
  /** Occurrence ids. A timer's is cut before its deadline id, so it appears once for each ring. */
  const firedIds: string[] = [];
  /** The events and reminders that must not fire again. */
  const dueAtMsByFiredId = new Map<string, number>();

  function getDueMs({ date, time }: { date: string; time: string }) {
    return toEpochMs(date, time, clock.getTimeZone());
  }

  function isDue(occurrence: { date: string; time: string }) {
    return getDueMs(occurrence) <= clock.getNowMs();
  }

  function listLocalOccurrences() {
    const yesterday = toLocalDate(clock.getNowMs() - DAY_MS, clock.getTimeZone());
    const reminders = [...habits.values()].flatMap(({ id, time, days, enabled }) =>
      listDates(yesterday, LOOKAHEAD_DAY_COUNT)
        .filter((date) => enabled && days.includes(getWeekday(date)))
        .map((date) => ({ id: `habit:${id}@${date}T${time}`, date, time })),
    );
    const rings = [...events.values()].map(({ id, date, time }) => ({
      id: `event:${id}@${date}T${time}`,
      date,
      time,
    }));
    return [...reminders, ...rings];
  }

  /** By contract, an occurrence fires again if the clock is set back to over a minute before it. */
  function revokePrematureFirings() {
    for (const [id, dueAtMs] of dueAtMsByFiredId) {
      if (dueAtMs > clock.getNowMs() + MINUTE_MS) dueAtMsByFiredId.delete(id);
    }
  }

  function advanceTimers(elapsedMs: number) {
    for (const [id, timer] of timers) {
      if (!timer.isRunning) continue;
      timer.remainingMs = Math.max(0, timer.remainingMs - elapsedMs);
      timer.isRunning = timer.remainingMs > 0;
      if (!timer.isRunning) firedIds.push(`timer:${id}`);
    }
  }

  return {
    timers,
    events,
    habits,
    firedIds,
    applyTimerCommand(id: string, command: TimerCommand) {
      const timer = timers.get(id);
      if (timer === undefined) return;
      const { durationMs, remainingMs, isRunning } = timer;
      const changes = {
        start: { remainingMs: remainingMs || durationMs, isRunning: true },
        pause: { isRunning: false },
        extend: { remainingMs: remainingMs + MINUTE_MS, isRunning: isRunning || remainingMs === 0 },
        reset: { remainingMs: durationMs, isRunning: false },
      };
      Object.assign(timer, changes[command]);
    },
    /** Runs `changeClock`, during which `elapsedMs` of real time pass. */
    observeClockChange(elapsedMs: number, changeClock: () => void) {
      const pending = listLocalOccurrences().filter(
        (occurrence) => !isDue(occurrence) && !dueAtMsByFiredId.has(occurrence.id),
      );
      changeClock();
      revokePrematureFirings();
      for (const occurrence of pending.filter(isDue)) {
        firedIds.push(occurrence.id);
        dueAtMsByFiredId.set(occurrence.id, getDueMs(occurrence));
      }
      advanceTimers(elapsedMs);
    },
  };
}
