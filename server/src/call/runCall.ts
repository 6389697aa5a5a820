import type { CallerLines } from "@wakeline/common/callers/loadCallerLines";
import { MAX_UTTERANCE_LENGTH } from "@wakeline/common/challenge/limits";
import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";
import type { CallContext } from "@wakeline/common/protocol/callSession";
import type { ClientMessage } from "@wakeline/common/protocol/messages";

import type { AiService } from "../ai/AiService";
import { createVoiceActivityDetector } from "../audio/createVoiceActivityDetector";
import type { CallChannel } from "../socket/CallChannel";
import type { CallTimeouts } from "../socket/callTimeouts";
import { redactSecretWords } from "./answerSecrecy";
import { createTurnComposer, type Turn } from "./createTurnComposer";
import { listenForReply, type ReplyListener } from "./listenForReply";
import { sendTurn } from "./sendTurn";

export interface OpenCall {
  channel: CallChannel;
  context: CallContext;
  /** Null in a language that has no written lines. */
  lines: CallerLines | null;
}

/** Alternates between the caller's turn and listening, until the test is passed or the call ends. */
export function runCall(call: OpenCall, aiService: AiService, timeouts: CallTimeouts): void {
  const { channel, context, lines } = call;
  const { locale } = context;
  const composer = createTurnComposer({ context, lines, aiService, callSignal: channel.signal });
  const detector = createVoiceActivityDetector();

  let progress = context.progress;
  let isPassed = false;
  let turnIndex = -1;
  let phaseController: AbortController | null = null;
  /** Null while the caller has the turn, so that microphone audio is ignored. */
  let listener: ReplyListener | null = null;

  /** Cancels the current turn or listening phase, and returns the signal of the next one. */
  function startPhase(): AbortSignal {
    phaseController?.abort();
    phaseController = new AbortController();
    listener = null;
    return phaseController.signal;
  }

  // A failure during the goodbye must not turn a passed test into a fallback.
  function failCall(error: unknown): void {
    channel.endCall(isPassed ? "passed" : "error", error);
  }

  function startTurn(turn: Turn): void {
    if (channel.signal.aborted) return;
    const signal = startPhase();
    turnIndex += 1;
    const segments = composer.composeTurn(turn, signal);
    sendTurn(channel, { turnIndex, segments }, signal).catch((error: unknown) => {
      if (!signal.aborted) failCall(error);
    });
  }

  async function transcribeAudio(chunks: Int16Array[], signal: AbortSignal): Promise<string> {
    const transcript = await aiService.transcribeAudio(chunks, locale, signal);
    // A transcriber can repeat one phrase without end on noise.
    return transcript.length > MAX_UTTERANCE_LENGTH ? "" : transcript;
  }

  function startListening(): void {
    const signal = startPhase();
    composer.prepareCorrectOpening();
    listener = listenForReply({
      detector,
      noInputTimeoutMs: timeouts.noInputMs,
      signal,
      transcribeAudio,
      classifyTranscript: (text) => submitUtterance(progress, text, locale).cue,
      onReply: handleReply,
      onNoInput: () => startTurn({ kind: "noInput", progress }),
      onError: failCall,
    });
  }

  function handleReply(text: string): void {
    const result = submitUtterance(progress, text, locale);
    const transcript = result.isPassed ? text : redactSecretWords(text, progress);
    progress = result.progress;
    isPassed = result.isPassed;

    channel.sendMessage({ type: "userText", text });
    channel.sendMessage({ type: "testResult", grade: result.grade, isPassed, progress });
    startTurn({ kind: isPassed ? "passed" : result.cue, progress, transcript });
  }

  function finishTurn(finishedTurnIndex: number): void {
    if (finishedTurnIndex !== turnIndex || listener) return;
    if (isPassed) channel.endCall("passed");
    else startListening();
  }

  function handleMessage(message: ClientMessage): void {
    if (message.type === "typedAnswer" && !isPassed) handleReply(message.text.trim());
    if (message.type === "interrupt" || message.type === "playbackFinished") {
      finishTurn(message.turnIndex);
    }
  }

  channel.signal.addEventListener("abort", () => phaseController?.abort());
  channel.setInputHandlers({
    onMessage: handleMessage,
    onAudio: (samples) => listener?.pushSamples(samples),
  });
  startTurn({ kind: "greeting", progress });
}
