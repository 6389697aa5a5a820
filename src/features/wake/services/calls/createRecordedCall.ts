import type { ReplyCue } from "@wakeline/common/challenge/classifyReply";
import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";

import type { Services } from "../../../../atoms/Services";
import { LISTENING_WINDOW_MS } from "../../../../core/wake/lease";
import { checkCapability, isMicrophoneGranted } from "../checkCapability";
import { createChildController } from "./abortSignals";
import type { Call, CallOptions } from "./Call";
import { createTurnPlayer } from "./createTurnPlayer";
import { recognizeReply } from "./recognizeReply";
import { planOpeningTurn, planReplyTurn } from "./recordedTurns";

/** How long a sleeper may pause within an answer ("forty... seven") before the caller speaks. */
const CONTINUATION_WINDOW_MS = 4_000;

async function canRecognizeSpeech(services: Services, locale: string): Promise<boolean> {
  if (!(await isMicrophoneGranted(services))) return false;
  return checkCapability(services, "Finding an offline recognizer", () =>
    services.speechRecognizer.isAvailable(locale),
  );
}

/** A call on the phone alone: bundled lines, the offline synthesizer and the offline recognizer. */
export function createRecordedCall(services: Services, options: CallOptions): Call {
  const { onReport, onFailure } = options;
  const { locale } = options.test;
  const playParts = createTurnPlayer(services, options);
  const speechAvailability = canRecognizeSpeech(services, locale);

  let { progress } = options.test;
  let nextTurn = planOpeningTurn(services, options);
  let phaseController: AbortController | null = null;

  function startPhase(runPhase: (signal: AbortSignal) => Promise<void>): void {
    phaseController?.abort();
    phaseController = createChildController(options.signal);
    const { signal } = phaseController;
    runPhase(signal).catch((error: unknown) => {
      if (!signal.aborted) onFailure(error);
    });
  }

  function gradeReply(text: string): ReplyCue {
    const result = submitUtterance(progress, text, locale);
    progress = result.progress;
    nextTurn = planReplyTurn(result, locale);
    if (result.cue !== "noInput") {
      onReport({ type: "userText", text });
      onReport({ type: "testResult", grade: result.grade, progress, isPassed: result.isPassed });
    }
    return result.cue;
  }

  async function collectReply(signal: AbortSignal, silenceCue: ReplyCue): Promise<void> {
    const isContinuation = silenceCue === "incompleteAnswer";
    const recognizer = (await speechAvailability) ? services.speechRecognizer : null;
    const text = await recognizeReply(recognizer, {
      locale,
      signal,
      silenceTimeoutMs: isContinuation ? CONTINUATION_WINDOW_MS : LISTENING_WINDOW_MS,
      onPartialText: (partialText) => onReport({ type: "partialText", text: partialText }),
    });
    if (signal.aborted) return;

    if (text === "") {
      nextTurn = planReplyTurn({ cue: silenceCue, isPassed: false, progress }, locale);
    } else if (gradeReply(text) === "incompleteAnswer") {
      return collectReply(signal, "incompleteAnswer");
    }
    onReport({ type: "turnReady" });
  }

  void speechAvailability.then((isAvailable) => {
    if (!isAvailable) onReport({ type: "speechInputUnavailable" });
  });
  onReport({ type: "turnReady" });

  return {
    playTurn: () =>
      startPhase(async (signal) => {
        await playParts(nextTurn, signal);
        if (!signal.aborted) onReport({ type: "turnPlayed" });
      }),
    listenForReply: () => startPhase((signal) => collectReply(signal, "noInput")),
    submitAnswer(text) {
      phaseController?.abort();
      gradeReply(text);
      onReport({ type: "turnReady" });
    },
  };
}
