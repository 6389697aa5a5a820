import { wakeStateAtom } from "../../../../atoms/wake";
import { getCallerVolume } from "../../../../core/wake/sessionRules";
import type { CallEffect, CallSetup } from "../../../../core/wake/Transition";
import type { CallReport, DispatchWakeEvent } from "../../../../core/wake/WakeEvent";
import type { WakeServices } from "../WakeServices";
import type { Call } from "./Call";
import { createLiveCall } from "./createLiveCall";
import { createRecordedCall } from "./createRecordedCall";

const CALL_FACTORIES = { live: createLiveCall, recorded: createRecordedCall };

/** Returns a function that executes call effects. Only the current call can report. */
export function createCallController(
  services: WakeServices,
  dispatch: DispatchWakeEvent,
): (effect: CallEffect) => void {
  let controller = new AbortController();
  let call: Call | null = null;

  function reportFailure(error: unknown): void {
    services.logError("The call failed", error);
    dispatch({ type: "callReport", report: { type: "failed" } });
  }

  function closeCall(): void {
    controller.abort();
    call = null;
  }

  function startCall({ kind, ...setup }: CallSetup): void {
    closeCall();
    controller = new AbortController();
    const { signal } = controller;
    call = CALL_FACTORIES[kind](services, {
      ...setup,
      signal,
      getVolume: () => getCallerVolume(services.store.get(wakeStateAtom)),
      onReport(report: CallReport) {
        if (!signal.aborted) dispatch({ type: "callReport", report });
      },
      onFailure(error) {
        if (!signal.aborted) reportFailure(error);
      },
    });
  }

  function runEffect(effect: CallEffect): void {
    switch (effect.type) {
      case "startCall":
        return startCall(effect.setup);
      case "playTurn":
        return call?.playTurn();
      case "listenForReply":
        return call?.listenForReply();
      case "submitAnswer":
        return call?.submitAnswer(effect.text);
      case "closeCall":
        return closeCall();
    }
  }

  return (effect) => {
    try {
      runEffect(effect);
    } catch (error) {
      reportFailure(error);
    }
  };
}
