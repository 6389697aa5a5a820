import type { ClockReading } from "../../models/ClockReading";
import type { Timer, TimerSetup } from "../../models/Timer";
import { createScheduledAlarmId } from "../scheduling/scheduleIds";
import { MINUTE_MS } from "../time/units";
import { measureElapsedMs, startCounter } from "./timeCounter";

export const TIMER_EXTENSION_MS = MINUTE_MS;

export type TimerStatus = "idle" | "running" | "paused" | "finished";

export function createIdleTimer(id: string, { label, durationMs }: TimerSetup): Timer {
  return {
    id,
    label,
    durationMs,
    targetMs: durationMs,
    accumulatedMs: 0,
    runningSince: null,
    deadlineId: "",
  };
}

export function measureRemainingMs(timer: Timer, now: ClockReading): number {
  return Math.max(0, timer.targetMs - measureElapsedMs(timer, now));
}

export function getTimerStatus(timer: Timer, remainingMs: number): TimerStatus {
  if (remainingMs === 0) return "finished";
  if (timer.runningSince !== null) return "running";
  return remainingMs === timer.durationMs ? "idle" : "paused";
}

export function getTimerOccurrenceId({ id, deadlineId }: Timer): string {
  return `${createScheduledAlarmId("timer", id)}@${deadlineId}`;
}

export function resetCountdown(timer: Timer): Timer {
  return createIdleTimer(timer.id, timer);
}

/** Resumes a paused timer, and starts an idle or finished one from its full duration. */
export function startCountdown(timer: Timer, now: ClockReading, deadlineId: string): Timer {
  const isFinished = measureRemainingMs(timer, now) === 0;
  return { ...startCounter(isFinished ? resetCountdown(timer) : timer, now), deadlineId };
}

/** Adds a minute. A finished timer runs for that minute from `now`. */
export function extendCountdown(timer: Timer, now: ClockReading, deadlineId: string): Timer {
  if (measureRemainingMs(timer, now) > 0) {
    return { ...timer, targetMs: timer.targetMs + TIMER_EXTENSION_MS, deadlineId };
  }
  return { ...startCountdown(timer, now, deadlineId), targetMs: TIMER_EXTENSION_MS };
}

export function finishCountdown(timer: Timer): Timer {
  return { ...timer, accumulatedMs: timer.targetMs, runningSince: null };
}

function listTimersByStatus(timers: Timer[], statuses: TimerStatus[], now: ClockReading): Timer[] {
  return timers.filter((timer) =>
    statuses.includes(getTimerStatus(timer, measureRemainingMs(timer, now))),
  );
}

/** Returns the running timer that rings first or, if none is running, a paused one. */
export function findMostUrgentTimer(timers: Timer[], now: ClockReading): Timer | undefined {
  const [running] = listTimersByStatus(timers, ["running"], now).sort(
    (left, right) => measureRemainingMs(left, now) - measureRemainingMs(right, now),
  );
  return running ?? listTimersByStatus(timers, ["paused"], now).at(-1);
}

/** Finds an unused timer with the same setup, so that repeating a preset does not fill the list. */
export function findReusableTimer(
  timers: Timer[],
  setup: TimerSetup,
  now: ClockReading,
): Timer | undefined {
  return listTimersByStatus(timers, ["idle", "finished"], now).find(
    ({ label, durationMs }) => label === setup.label && durationMs === setup.durationMs,
  );
}
