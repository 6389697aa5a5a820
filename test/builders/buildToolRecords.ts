import { MINUTE_MS } from "../../src/core/time/units";
import { createIdleTimer } from "../../src/core/tools/timers";
import { createDefaultHabit, type Habit } from "../../src/models/Habit";
import type { OneOffEvent } from "../../src/models/OneOffEvent";
import type { Timer } from "../../src/models/Timer";

/** By default, an idle timer "Tea" of 3 minutes. */
export function buildTimer(overrides: Partial<Timer> = {}): Timer {
  const setup = { label: "Tea", durationMs: 3 * MINUTE_MS, ...overrides };
  return { ...createIdleTimer("timer-1", setup), ...overrides };
}

/** By default, "Dentist" at 09:30 on the day after the fake phone's first. */
export function buildEvent(overrides: Partial<OneOffEvent> = {}): OneOffEvent {
  return {
    id: "event-1",
    label: "Dentist",
    date: "2027-01-12",
    time: "09:30",
    lastRing: null,
    ...overrides,
  };
}

/** By default, "Vitamins" every day at 09:00. */
export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  return { ...createDefaultHabit("habit-1"), label: "Vitamins", ...overrides };
}
