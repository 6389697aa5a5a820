import { computeAnswer } from "@wakeline/common/challenge/arithmetic";

import type { FiredOccurrence } from "../../src/core/platform/Ringer";
import { reduceWake } from "../../src/core/wake/reduceWake";
import { TICK_INTERVAL_MS, type WakeContext } from "../../src/core/wake/Transition";
import type { CallReport, WakeEvent } from "../../src/core/wake/WakeEvent";
import { restoreWakeState } from "../../src/core/wake/WakeState";
import type { Alarm } from "../../src/models/Alarm";
import { DEFAULT_MATH_SKILL } from "../../src/models/MathSkill";
import { EMPTY_WAKE_RECORD } from "../../src/models/WakeRecord";
import { buildAlarm } from "../builders/buildAlarm";
import { buildFiredOccurrence } from "./buildFiredOccurrence";

/** Holds the state between calls of `reduceWake`. Each method returns the types of its effects. */
export function createReducerDriver(overrides: Partial<WakeContext> = {}) {
  const context: WakeContext = {
    nowMs: buildFiredOccurrence().dueAtMs,
    monotonicMs: 0,
    bootId: "boot-1",
    timeZone: "Europe/London",
    seed: 1,
    isForeground: true,
    alarms: [buildAlarm()],
    callLocale: "en",
    lastMorning: null,
    mathSkill: DEFAULT_MATH_SKILL,
    ...overrides,
  };

  function dispatch(event: WakeEvent): string[] {
    const { state, effects } = reduceWake(driver.state, event, context);
    driver.state = state;
    return effects.map(({ type }) => type);
  }

  const driver = {
    context,
    state: restoreWakeState(EMPTY_WAKE_RECORD),
    dispatch,
    listOccurrences: (...occurrences: Partial<FiredOccurrence>[]) =>
      dispatch({ type: "occurrencesListed", occurrences: occurrences.map(buildFiredOccurrence) }),
    sendReports: (...reports: CallReport[]) =>
      reports.flatMap((report) => dispatch({ type: "callReport", report })),
    advanceTime: (durationMs: number) =>
      Array.from({ length: durationMs / TICK_INTERVAL_MS }).flatMap(() => {
        context.nowMs += TICK_INTERVAL_MS;
        context.monotonicMs += TICK_INTERVAL_MS;
        return dispatch({ type: "tick" });
      }),
    passSession(): string[] {
      const { mode, sum, test } = driver.state.session!;
      if (mode !== "call") return dispatch({ type: "sumSubmitted", answer: computeAnswer(sum) });
      return driver.sendReports({
        type: "testResult",
        grade: "correct",
        progress: test!.progress,
        isPassed: true,
      });
    },
  };
  return driver;
}

export type ReducerDriver = ReturnType<typeof createReducerDriver>;

/** Starts the ring of one alarm. Unless the alarm is quiet, its call is then a recorded one. */
export function startRing(alarm: Partial<Alarm> = {}, context: Partial<WakeContext> = {}) {
  const driver = createReducerDriver({ alarms: [buildAlarm(alarm)], ...context });
  driver.listOccurrences({});
  driver.sendReports({ type: "disconnected" });
  return driver;
}

/** Starts a recorded call, and plays `promptCount` prompts that get no reply. */
export function startListening(promptCount = 1) {
  const driver = startRing();
  for (let promptIndex = 0; promptIndex < promptCount; promptIndex += 1) {
    driver.sendReports({ type: "turnReady" }, { type: "playbackAdvanced" }, { type: "turnPlayed" });
  }
  return driver;
}
