import {
  CALL_SESSION_PATH,
  type CallSession,
  type CallSessionRequest,
  callSessionSchema,
} from "@wakeline/common/protocol/callSession";
import { type ClientMessage, parseServerMessage } from "@wakeline/common/protocol/messages";

import type { Backend, Socket, SocketHandlers } from "../platform/Backend";
import { postJson, type RequestFailureCode } from "./postJson";

export type OpenSocketHandlers = Pick<SocketHandlers, "onMessage" | "onClose">;

interface HandshakeOptions {
  request: CallSessionRequest;
  /** Aborting cancels the request and closes the socket, before or after `onOpen`. */
  signal: AbortSignal;
  /** Returns the handlers for everything that follows the `open` message. */
  onOpen: (socket: Socket, callsUsed: number) => OpenSocketHandlers;
  onFailure: (code: RequestFailureCode) => void;
}

export function sendMessage(socket: Socket, message: ClientMessage): void {
  socket.send(JSON.stringify(message));
}

function authenticateSocket(
  backend: Backend,
  { socketUrl, sessionToken }: CallSession,
  { signal, onOpen, onFailure }: HandshakeOptions,
): void {
  let handlers: OpenSocketHandlers | null = {
    onMessage(frame) {
      const message = typeof frame === "string" ? parseServerMessage(frame) : null;
      if (message?.type === "open") handlers = onOpen(socket, message.callsUsed);
      else failHandshake(message?.type === "refusal" ? message.code : "unreachable");
    },
    onClose: () => failHandshake("unreachable"),
  };

  const socket = backend.openSocket(socketUrl, {
    onOpen() {
      if (!signal.aborted) sendMessage(socket, { type: "authenticate", sessionToken });
    },
    onMessage(frame) {
      if (!signal.aborted) handlers?.onMessage(frame);
    },
    onClose(code) {
      if (!signal.aborted) handlers?.onClose(code);
    },
  });
  signal.addEventListener("abort", () => socket.close());

  function failHandshake(code: RequestFailureCode): void {
    handlers = null;
    socket.close();
    onFailure(code);
  }
}

async function attemptHandshake(backend: Backend, options: HandshakeOptions): Promise<void> {
  const { request, signal, onFailure } = options;
  const result = await postJson(backend, {
    path: CALL_SESSION_PATH,
    body: request,
    responseSchema: callSessionSchema,
    signal,
  });
  if (signal.aborted) return;
  if (!result.isOk) return onFailure(result.code);

  try {
    authenticateSocket(backend, result.body, options);
  } catch {
    // The WebSocket constructor throws for a URL that the platform rejects.
    onFailure("unreachable");
  }
}

/** Requests a session and opens its socket. A conflict is retried once with a new token. */
export function connectCallSocket(backend: Backend, options: HandshakeOptions): void {
  void attemptHandshake(backend, {
    ...options,
    onFailure(code) {
      if (code === "sessionConflict") void attemptHandshake(backend, options);
      else options.onFailure(code);
    },
  });
}
