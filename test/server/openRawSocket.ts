import { once } from "node:events";

import {
  CALL_SESSION_PATH,
  CALL_SOCKET_PATH,
  type CallSessionRequest,
  callSessionSchema,
} from "@wakeline/common/protocol/callSession";
import { parseServerMessage, type ServerMessage } from "@wakeline/common/protocol/messages";
import { WebSocket } from "ws";

import { postJson } from "../../src/core/api/postJson";
import type { Backend } from "../../src/core/platform/Backend";
import { createEventLog, type EventLog } from "./createEventLog";

type SocketEvent = ServerMessage | { type: "close"; code: number };

export interface RawSocket extends EventLog<SocketEvent> {
  socket: WebSocket;
}

/** Opens the call socket without the app's client, for frames that the app never sends. */
export async function openRawSocket(serverUrl: string, sessionToken?: string): Promise<RawSocket> {
  const log = createEventLog<SocketEvent>();
  const socket = new WebSocket(serverUrl + CALL_SOCKET_PATH);
  socket.on("message", (frame, isBinary) => {
    const message = isBinary ? null : parseServerMessage(frame.toString());
    if (message) log.addEvent(message);
  });
  socket.on("error", () => socket.terminate());
  socket.on("close", (code) => log.addEvent({ type: "close", code }));
  await once(socket, "open");

  if (sessionToken) socket.send(JSON.stringify({ type: "authenticate", sessionToken }));
  return { ...log, socket };
}

export async function requestSessionToken(
  backend: Backend,
  request: CallSessionRequest,
): Promise<string> {
  const result = await postJson(backend, {
    path: CALL_SESSION_PATH,
    body: request,
    responseSchema: callSessionSchema,
    signal: new AbortController().signal,
  });
  if (!result.isOk) throw new Error(`The session failed with ${result.code}`);
  return result.body.sessionToken;
}
