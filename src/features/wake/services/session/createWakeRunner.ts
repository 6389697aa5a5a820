import { wakeStateAtom } from "../../../../atoms/wake";
import { reduceWake } from "../../../../core/wake/reduceWake";
import { TICK_INTERVAL_MS } from "../../../../core/wake/Transition";
import type { DispatchWakeEvent, WakeEvent } from "../../../../core/wake/WakeEvent";
import { getShownSession, type WakeState } from "../../../../core/wake/WakeState";
import type { WakeServices } from "../WakeServices";
import { createEffectExecutor } from "./createEffectExecutor";
import { readWakeContext } from "./readWakeContext";

/** Feeds events to `reduceWake` and executes its effects, until `signal` aborts. */
export function createWakeRunner(services: WakeServices, signal: AbortSignal): DispatchWakeEvent {
  const { store } = services;
  const executeEffect = createEffectExecutor(services, { dispatch, signal });
  const queuedEvents: WakeEvent[] = [];
  let isProcessing = false;
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function stopTicks(): void {
    clearInterval(tickTimer);
    tickTimer = undefined;
  }

  function updateTicks(state: WakeState): void {
    if (getShownSession(state) === null) return stopTicks();
    tickTimer ??= setInterval(() => dispatch({ type: "tick" }), TICK_INTERVAL_MS);
  }

  function processEvent(event: WakeEvent): void {
    const { state, effects } = reduceWake(
      store.get(wakeStateAtom),
      event,
      readWakeContext(services),
    );
    store.set(wakeStateAtom, state);
    updateTicks(state);
    effects.forEach(executeEffect);
  }

  // An effect can dispatch synchronously. Its event waits until the remaining effects have started.
  function dispatch(event: WakeEvent): void {
    if (signal.aborted) return;
    queuedEvents.push(event);
    if (isProcessing) return;

    isProcessing = true;
    try {
      for (let next = queuedEvents.shift(); next; next = queuedEvents.shift()) processEvent(next);
    } finally {
      isProcessing = false;
    }
  }

  signal.addEventListener("abort", stopTicks);
  return dispatch;
}
