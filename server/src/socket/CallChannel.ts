import type { ClientMessage, EndReason, ServerMessage } from "@wakeline/common/protocol/messages";

export interface CallChannel {
  /** Aborts when the call ends for any reason. The methods do nothing afterward. */
  signal: AbortSignal;
  sendMessage(message: ServerMessage): void;
  sendAudio(pcm: Uint8Array): void;
  /** Sends `end` and closes the socket. `error` is logged. */
  endCall(reason: EndReason, error?: unknown): void;
  /** The handlers receive only input that is well-formed and within the rate limits. */
  setInputHandlers(handlers: InputHandlers): void;
}

export interface InputHandlers {
  onMessage(message: ClientMessage): void;
  onAudio(samples: Int16Array): void;
}
