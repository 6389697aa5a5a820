import { HEARTBEAT_INTERVAL_MS } from "@wakeline/common/protocol/limits";
import type { EndReason, ServerMessage } from "@wakeline/common/protocol/messages";
import type { Logger } from "pino";
import type { WebSocket } from "ws";

import { describeError } from "../errors/describeError";
import type { CallChannel, InputHandlers } from "./CallChannel";
import type { CallTimeouts } from "./callTimeouts";
import { closeSocket } from "./closeSocket";
import { createInputParser } from "./createInputParser";

/** Small enough that a slow link delivers a frame well within the app's stall timeout. */
const AUDIO_FRAME_BYTES = 32_768;
/** Holds a long turn at 48 kHz. */
const MAX_BUFFERED_BYTES = 2_000_000;

/** Wraps the socket of an open call, and enforces its time, rate and size limits. */
export function createCallChannel(
  socket: WebSocket,
  timeouts: CallTimeouts,
  logger: Logger,
): CallChannel {
  const controller = new AbortController();
  const { signal } = controller;
  const inputParser = createInputParser();
  const openedAtMs = performance.now();
  let inputHandlers: InputHandlers | null = null;
  let isPongPending = false;

  const callTimer = setTimeout(() => endCall("timeLimit"), timeouts.callMs);
  const idleTimer = setTimeout(() => endCall("idle"), timeouts.idleMs);
  const pingTimer = setInterval(sendPing, timeouts.pongMs);
  const heartbeatTimer = setInterval(sendMessage, HEARTBEAT_INTERVAL_MS, { type: "heartbeat" });

  function releaseCall(reason: EndReason | "disconnected", error?: unknown): void {
    if (signal.aborted) return;
    [callTimer, idleTimer, pingTimer, heartbeatTimer].forEach(clearTimeout);
    controller.abort();

    const durationMs = Math.round(performance.now() - openedAtMs);
    const level = error ? "error" : "info";
    logger[level]({ reason, durationMs, error: describeError(error) }, "call ended");
  }

  function endCall(reason: EndReason, error?: unknown): void {
    if (signal.aborted) return;
    releaseCall(reason, error);
    closeSocket(socket, { type: "end", reason });
  }

  function sendFrame(frame: string | Uint8Array): void {
    if (signal.aborted) return;
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return endCall("slowReader");
    socket.send(frame);
  }

  function sendMessage(message: ServerMessage): void {
    sendFrame(JSON.stringify(message));
  }

  // Kernel and proxy buffers can hide a client that reads nothing, but it cannot answer a ping.
  function sendPing(): void {
    if (isPongPending) return endCall("slowReader");
    isPongPending = true;
    socket.ping();
  }

  function countFrame(): void {
    if (!inputParser.countFrame()) endCall("protocolViolation");
  }

  function dispatchFrame(frame: Buffer, isBinary: boolean): void {
    if (signal.aborted) return;
    idleTimer.refresh();
    const input = isBinary ? inputParser.parseAudio(frame) : inputParser.parseMessage(frame);
    if (input === null) return endCall("protocolViolation");

    try {
      if ("type" in input) inputHandlers?.onMessage(input);
      else inputHandlers?.onAudio(input);
    } catch (error) {
      endCall("error", error);
    }
  }

  for (const eventName of ["message", "ping", "pong"]) socket.on(eventName, countFrame);
  socket.on("message", dispatchFrame);
  socket.on("pong", () => (isPongPending = false));
  // ws reports an oversized or invalid frame here, and has already sent the close code for it.
  socket.on("error", () => endCall("protocolViolation"));
  socket.on("close", () => releaseCall("disconnected"));

  return {
    signal,
    sendMessage,
    sendAudio(pcm) {
      for (let offset = 0; offset < pcm.length; offset += AUDIO_FRAME_BYTES) {
        sendFrame(pcm.subarray(offset, offset + AUDIO_FRAME_BYTES));
      }
    },
    endCall,
    setInputHandlers(handlers) {
      inputHandlers = handlers;
    },
  };
}
