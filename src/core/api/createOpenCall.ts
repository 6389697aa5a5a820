import { BYTES_PER_SAMPLE, encodePcm } from "@wakeline/common/audio/pcm";
import { MAX_UTTERANCE_LENGTH } from "@wakeline/common/challenge/limits";
import { KEEP_ALIVE_INTERVAL_MS, MAX_FRAME_BYTES } from "@wakeline/common/protocol/limits";
import { parseServerMessage, type ServerMessage } from "@wakeline/common/protocol/messages";

import type { Socket } from "../platform/Backend";
import type { CallConnection, CallEvent } from "./CallConnection";
import { type OpenSocketHandlers, sendMessage } from "./connectCallSocket";
import { createStallDetector } from "./createStallDetector";

interface OpenCallOptions {
  /** Aborts when the connection closes for any reason. */
  signal: AbortSignal;
  onEvent: (event: CallEvent) => void;
}

/** Implements the turn-taking of the protocol on an authenticated `socket`. */
export function createOpenCall(
  socket: Socket,
  { signal, onEvent }: OpenCallOptions,
): CallConnection & OpenSocketHandlers {
  /** Null while the sleeper has the turn. */
  let callerTurn: { turnIndex: number; hasEnded: boolean } | null = null;
  let sampleRateHz: number | null = null;

  const stallDetector = createStallDetector(() => onEvent({ type: "close", reason: "stalled" }));
  const keepAliveIntervalId = setInterval(
    () => sendMessage(socket, { type: "keepAlive" }),
    KEEP_ALIVE_INTERVAL_MS,
  );
  signal.addEventListener("abort", () => {
    stallDetector.stop();
    clearInterval(keepAliveIntervalId);
  });

  function reportDrop(): void {
    onEvent({ type: "close", reason: "dropped" });
  }

  function handleAudio(frame: ArrayBuffer): void {
    if (callerTurn === null) return;
    if (sampleRateHz === null || frame.byteLength % BYTES_PER_SAMPLE !== 0) return reportDrop();
    onEvent({ type: "callerAudio", samples: new Int16Array(frame), sampleRateHz });
  }

  function handleMessage(message: ServerMessage | null): void {
    switch (message?.type) {
      case "heartbeat":
        return;
      case "turnStart":
        callerTurn = { turnIndex: message.turnIndex, hasEnded: false };
        return onEvent(message);
      case "callerText":
        if (callerTurn === null) return;
        sampleRateHz = message.sampleRateHz;
        return onEvent(message);
      case "turnEnd":
        if (callerTurn === null) return;
        callerTurn.hasEnded = true;
        return onEvent(message);
      case "userText":
      case "testResult":
        return onEvent(message);
      case "end":
        return onEvent({ type: "close", reason: message.reason });
      default:
        return reportDrop();
    }
  }

  function endCallerTurn(type: "interrupt" | "playbackFinished"): void {
    if (callerTurn === null) return;
    const { turnIndex } = callerTurn;
    callerTurn = null;
    sendMessage(socket, { type, turnIndex });
  }

  return {
    onMessage(frame) {
      stallDetector.recordFrame();
      if (typeof frame === "string") handleMessage(parseServerMessage(frame));
      else handleAudio(frame);
    },
    onClose: reportDrop,
    sendAudio(samples) {
      if (callerTurn !== null) return;
      const bytes = encodePcm(samples);
      for (let offset = 0; offset < bytes.length; offset += MAX_FRAME_BYTES) {
        socket.send(bytes.subarray(offset, offset + MAX_FRAME_BYTES));
      }
    },
    sendTypedAnswer(text) {
      endCallerTurn("interrupt");
      sendMessage(socket, { type: "typedAnswer", text: text.slice(0, MAX_UTTERANCE_LENGTH) });
    },
    interruptCaller: () => endCallerTurn("interrupt"),
    reportPlaybackFinished() {
      if (callerTurn?.hasEnded) endCallerTurn("playbackFinished");
    },
  };
}
