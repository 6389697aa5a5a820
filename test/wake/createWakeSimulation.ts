import { computeAnswer } from "@wakeline/common/challenge/arithmetic";
import { mathChallengeSchema } from "@wakeline/common/challenge/Challenge";

import { createRuntime } from "../../src/app/createRuntime";
import { createServices } from "../../src/app/createServices";
import { FEATURES } from "../../src/app/features";
import { wakeRunnerAtom, wakeStateAtom } from "../../src/atoms/wake";
import type { PlaybackOptions } from "../../src/core/platform/audio";
import type { WakeEvent } from "../../src/core/wake/WakeEvent";
import type { Alarm } from "../../src/models/Alarm";
import type { Morning } from "../../src/models/Morning";
import { clearTimersKeepingTime } from "../clearTimersKeepingTime";
import { createFakePhone, type FakePhone } from "../createFakePhone";
import { createFakeCallBackend } from "./createFakeCallBackend";
import { hangOperation, rejectOperation } from "./faults";

const STEP_MS = 250;

export const STORAGE_OPERATIONS = ["storage.getItem", "storage.setItem"];
/** Without these two, JavaScript cannot learn of a ring or end it. */
export const RING_OPERATIONS = ["ringer.listFiredOccurrences", "ringer.stopRinging"];
export const OTHER_OPERATIONS = [
  "audioPlayer.play",
  "backend.fetch",
  "microphone.capture",
  "networkMonitor.isOnline",
  "notifier.schedule",
  "permissions.getStatus",
  "ringer.releaseLease",
  "ringer.renewLease",
  "speechRecognizer.isAvailable",
  "speechRecognizer.recognize",
  "speechSynthesizer.hasOfflineVoice",
  "speechSynthesizer.speak",
];

type Operation = (...parameters: unknown[]) => Promise<unknown>;

/** Returns a copy of `phone` whose fallible operations go through `intercept`. */
function interceptOperations(
  phone: FakePhone,
  intercept: (name: string, run: () => Promise<unknown>) => Promise<unknown>,
) {
  const dependencies = { ...phone } as unknown as Record<string, Record<string, Operation>>;
  for (const name of [...STORAGE_OPERATIONS, ...RING_OPERATIONS, ...OTHER_OPERATIONS]) {
    const [owner = "", method = ""] = name.split(".");
    const operation = dependencies[owner]![method]!;
    dependencies[owner] = {
      ...dependencies[owner],
      [method]: (...parameters) => intercept(name, () => operation(...parameters)),
    };
  }
  return dependencies as unknown as FakePhone;
}

function observePlayback(
  { audioPlayer, pcmPlayer, speechSynthesizer }: FakePhone,
  onSound: () => void,
) {
  const { play } = audioPlayer;
  const { openStream } = pcmPlayer;
  const { speak } = speechSynthesizer;
  const observeOptions = <Options extends PlaybackOptions>(options: Options) => ({
    ...options,
    onProgress() {
      onSound();
      options.onProgress?.();
    },
  });

  audioPlayer.play = (soundName, options) => play(soundName, observeOptions(options));
  pcmPlayer.openStream = (options) => openStream(observeOptions(options));
  speechSynthesizer.speak = (text, options) => speak(text, observeOptions(options));
}

/** Runs the app without its interface, on a phone whose operations can fail, hang or crash it. */
export async function createWakeSimulation(alarms: Alarm[]) {
  const backend = createFakeCallBackend();
  const phone = createFakePhone({ alarms, backend });
  const { alarmSystem, clock } = phone;
  const faults = new Map<string, "fail" | "hang">();
  /** The last version of each Morning that a finished session produced. */
  const finishedMornings = new Map<string, Morning>();
  const silence = { startMs: 0, longestMs: 0 };
  let plannedCrash: { remainingWriteCount: number; isWriteApplied: boolean } | null = null;

  const endSilence = () => void (silence.startMs = clock.getMonotonicMs());
  const isRinging = () => alarmSystem.state.rings.some(({ status }) => status === "ringing");
  observePlayback(phone, endSilence);

  function launchProcess() {
    let isAlive = true;
    const dependencies = interceptOperations(phone, (name, run) => {
      if (!isAlive || faults.get(name) === "hang") return hangOperation();
      if (faults.has(name)) return rejectOperation();
      if (name !== "storage.setItem" || !plannedCrash || plannedCrash.remainingWriteCount-- > 0)
        return run();

      if (plannedCrash.isWriteApplied) void run();
      plannedCrash = null;
      isAlive = false;
      return hangOperation();
    });
    const services = createServices(dependencies, FEATURES);
    const runtime = createRuntime(services, FEATURES);
    const { store } = services;

    store.sub(wakeStateAtom, () => {
      for (const morning of store.get(wakeStateAtom).unsavedMornings)
        finishedMornings.set(morning.id, morning);
    });
    void runtime.start();
    return {
      store,
      isAlive: () => isAlive,
      kill() {
        isAlive = false;
        runtime.stop();
        clearTimersKeepingTime();
      },
    };
  }

  let appProcess = launchProcess();

  function restartProcess() {
    appProcess.kill();
    appProcess = launchProcess();
  }

  function measureSilence() {
    if (!isRinging() || alarmSystem.getAudibleTone() !== null) endSilence();
    silence.longestMs = Math.max(silence.longestMs, clock.getMonotonicMs() - silence.startMs);
  }

  async function advanceTime(durationMs: number) {
    await jest.advanceTimersByTimeAsync(0);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      if (!appProcess.isAlive()) restartProcess();
      await jest.advanceTimersByTimeAsync(STEP_MS);
      alarmSystem.tick();
      measureSilence();
    }
  }

  function sendInput(event: WakeEvent) {
    if (!appProcess.isAlive() || !phone.lifecycle.isForeground()) return;
    endSilence();
    appProcess.store.get(wakeRunnerAtom)?.dispatch(event);
  }

  await advanceTime(0);
  return {
    backend,
    faults,
    finishedMornings,
    phone,
    advanceTime,
    isRinging,
    restartProcess,
    sendInput,
    getLongestSilenceMs: () => silence.longestMs,
    killProcess: () => appProcess.kill(),
    planCrash: (remainingWriteCount: number, isWriteApplied: boolean) =>
      void (plannedCrash = { remainingWriteCount, isWriteApplied }),
    sleepUntilNextRing() {
      const dueMs = alarmSystem.findNextDueMs();
      if (isRinging() || dueMs === null) return;
      clock.suspend(Math.max(0, dueMs - clock.getNowMs()));
      endSilence();
      alarmSystem.tick();
    },
    /** Answers the sum of the call or of the number pad. An `offset` of 0 is correct. */
    submitAnswer(offset: number) {
      const { session } = appProcess.store.get(wakeStateAtom);
      if (session === null) return;
      if (session.mode !== "call")
        return sendInput({ type: "sumSubmitted", answer: computeAnswer(session.sum) + offset });

      const text = `${computeAnswer(mathChallengeSchema.parse(session.test?.progress.challenge)) + offset}`;
      sendInput({ type: "callInput", input: { type: "answerSubmitted", text } });
    },
  };
}

export type WakeSimulation = Awaited<ReturnType<typeof createWakeSimulation>>;
