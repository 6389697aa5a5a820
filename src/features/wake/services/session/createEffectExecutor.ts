import { mathSkillAtom } from "../../../../atoms/wake";
import type { WakeEffect } from "../../../../core/wake/Transition";
import type { DispatchWakeEvent, TapEvent } from "../../../../core/wake/WakeEvent";
import { createCallController } from "../calls/createCallController";
import { isMicrophoneGranted } from "../checkCapability";
import { detectTapSounds } from "../proof/detectTapSounds";
import type { WakeServices } from "../WakeServices";
import { createRecordCommitter } from "./createRecordCommitter";

/** Returns a function that starts one effect. Aborting `signal` ends those that still run. */
export function createEffectExecutor(
  services: WakeServices,
  { dispatch, signal }: { dispatch: DispatchWakeEvent; signal: AbortSignal },
): (effect: WakeEffect) => void {
  const { liveCallAccess, logError, ringer } = services;
  const runCallEffect = createCallController(services, dispatch);
  const commitRecord = createRecordCommitter(services, { dispatch, signal });
  const dispatchTapEvent = (event: TapEvent): void => dispatch({ type: "tap", event });
  let tapController = new AbortController();

  signal.addEventListener("abort", () => {
    runCallEffect({ type: "closeCall" });
    tapController.abort();
  });

  async function runEffect(effect: WakeEffect): Promise<unknown> {
    switch (effect.type) {
      // A refusal needs no handling: the native tone then plays beside the call.
      case "renewLease":
        return ringer.renewLease(effect.occurrenceId);
      case "releaseLease":
        return ringer.releaseLease();
      case "checkMicrophone": {
        const isAvailable = await isMicrophoneGranted(services);
        return dispatchTapEvent({ type: "microphoneChecked", isAvailable });
      }
      case "startTapDetector":
        tapController = new AbortController();
        return detectTapSounds(services, {
          signal: tapController.signal,
          onEvent: dispatchTapEvent,
        });
      case "stopTapDetector":
        return tapController.abort();
      case "commitRecord":
        return commitRecord();
      case "syncSchedule":
        return services.syncSchedule();
      case "countLiveCall":
        return liveCallAccess.countCall(effect.serverCallCount);
      case "saveMathSkill":
        return mathSkillAtom.update(services, () => effect.mathSkill);
      default:
        return runCallEffect(effect);
    }
  }

  return (effect) => {
    runEffect(effect).catch((error: unknown) => logError(`Effect ${effect.type} failed`, error));
  };
}
