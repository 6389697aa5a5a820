import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";

import type { CallConnection, CallEvent } from "../../../../core/api/CallConnection";
import { openCallConnection } from "../../../../core/api/openCallConnection";
import { measureLevel } from "../../../../core/audio/createTapDetector";
import { isMicrophoneGranted } from "../checkCapability";
import type { WakeServices } from "../WakeServices";
import type { Call, CallOptions } from "./Call";
import { createCallRequest } from "./createCallRequest";
import { createLiveTurn, type LiveTurn } from "./createLiveTurn";
import { createPhoneVoice } from "./createPhoneVoice";

/** -35 dBFS: a voice at arm's length, well above a quiet bedroom. */
const MIN_SPEECH_LEVEL = 0.5;

/** A call through the server. The reducer times out its opening, and hands over when it ends. */
export function createLiveCall(services: WakeServices, options: CallOptions): Call {
  const { backend, logError, microphone, pcmPlayer } = services;
  const { signal, onReport, onFailure } = options;
  const { locale } = options.test;
  const phoneVoice = createPhoneVoice(services, options);

  let { progress } = options.test;
  let connection: CallConnection | null = null;
  /** Null while the sleeper has the turn. */
  let turn: LiveTurn | null = null;

  function cancelTurn(): void {
    turn?.cancel();
    turn = null;
  }

  function handleSamples(samples: Int16Array): void {
    if (turn !== null) return;
    connection?.sendAudio(samples);
    if (measureLevel(samples) >= MIN_SPEECH_LEVEL) onReport({ type: "speechLevelHeard" });
  }

  async function streamMicrophone(): Promise<void> {
    try {
      if (await isMicrophoneGranted(services)) {
        await microphone.capture({ signal, onSamples: handleSamples });
      }
    } catch (error) {
      logError("Streaming the microphone failed", error);
    }
    onReport({ type: "speechInputUnavailable" });
  }

  function handleCallerText(event: Extract<CallEvent, { type: "callerText" }>): void {
    const { text, isSecret, sampleRateHz } = event;
    const isShownAsPrompt =
      isSecret || text === getTestPrompt(progress, locale).question.spokenText;
    if (!isShownAsPrompt) turn?.addMarker(() => onReport({ type: "callerText", text }));
    if (sampleRateHz !== null) return;

    turn?.addStep(async (turnSignal) => {
      const isSpoken = await phoneVoice.speakText(text, locale, turnSignal);
      // Neither side has a voice for the locale, while the recorded call has its recordings.
      if (!isSpoken) onReport({ type: "disconnected" });
    });
  }

  function handleEvent(event: CallEvent): void {
    switch (event.type) {
      case "open":
        onReport({ type: "socketOpened", serverCallCount: event.callsUsed });
        return void streamMicrophone();
      case "turnStart":
        cancelTurn();
        turn = createLiveTurn(pcmPlayer, options);
        return onReport({ type: "turnReady" });
      case "callerText":
        return handleCallerText(event);
      case "callerAudio":
        return turn?.addAudio(event.samples, event.sampleRateHz);
      case "turnEnd":
        return turn?.addStep(() => {
          connection?.reportPlaybackFinished();
          onReport({ type: "turnPlayed" });
        });
      case "userText":
        return onReport(event);
      case "testResult":
        progress = event.progress;
        return onReport(event);
      case "close":
        if (event.reason === "error") return onFailure(new Error("The AI service failed"));
        return onReport({ type: "disconnected" });
    }
  }

  async function openConnection(): Promise<void> {
    const request = await createCallRequest(services, options.test);
    if (request === null) return onReport({ type: "disconnected" });
    connection = openCallConnection(backend, { request, signal, onEvent: handleEvent });
  }

  openConnection().catch((error: unknown) => {
    if (!signal.aborted) logError("Preparing the live call failed", error);
    onReport({ type: "disconnected" });
  });

  return {
    playTurn: () => turn?.play(),
    listenForReply() {
      cancelTurn();
      connection?.interruptCaller();
    },
    submitAnswer(text) {
      cancelTurn();
      connection?.sendTypedAnswer(text);
    },
  };
}
