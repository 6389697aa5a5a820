import { once } from "node:events";
import { type IncomingMessage, STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";

import { loadCallerLines } from "@wakeline/common/callers/loadCallerLines";
import { CALL_SOCKET_PATH, type CallContext } from "@wakeline/common/protocol/callSession";
import { MAX_FRAME_BYTES } from "@wakeline/common/protocol/limits";
import { parseClientMessage } from "@wakeline/common/protocol/messages";
import { type Refusal, REFUSAL_HTTP_STATUSES } from "@wakeline/common/protocol/refusals";
import type { Logger } from "pino";
import { type WebSocket, WebSocketServer } from "ws";

import type { OpenCall } from "../call/runCall";
import { RefusalError } from "../errors/RefusalError";
import { reportRefusal } from "../errors/reportRefusal";
import type { CallChannel } from "./CallChannel";
import type { CallTimeouts } from "./callTimeouts";
import { closeSocket } from "./closeSocket";
import { createCallChannel } from "./createCallChannel";

/** The two `admit` functions refuse by rejecting with a `RefusalError`. */
interface GatewayOptions {
  maxSocketCount: number;
  callTimeouts: CallTimeouts;
  logger: Logger;
  admitUpgrade?: (request: IncomingMessage) => Promise<void>;
  admitCall: (sessionToken: string) => Promise<{ context: CallContext; callsUsed: number }>;
  onCall: (call: OpenCall) => void;
}

interface CallGateway {
  handleUpgrade(request: IncomingMessage, connection: Duplex, head: Buffer): void;
  /** Lets open calls continue for `graceMs`, then ends the remaining ones. */
  close(graceMs: number): Promise<void>;
}

function refuseUpgrade(connection: Duplex, refusal: Refusal): void {
  const status = REFUSAL_HTTP_STATUSES[refusal.code];
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    "Content-Type: application/json",
    "",
    JSON.stringify(refusal),
  ];
  connection.end(lines.join("\r\n"), () => connection.destroy());
}

async function readSessionToken(socket: WebSocket, timeoutMs: number): Promise<string> {
  const message = await once(socket, "message", { signal: AbortSignal.timeout(timeoutMs) }).then(
    ([frame]) => parseClientMessage(String(frame)),
    () => null,
  );
  if (message?.type === "authenticate") return message.sessionToken;
  throw new RefusalError("invalidRequest", `authenticate must come first, within ${timeoutMs} ms`);
}

/** Accepts call sockets, and passes each one that authenticates to `onCall`. */
export function createCallGateway(options: GatewayOptions): CallGateway {
  const { maxSocketCount, callTimeouts, logger, admitUpgrade, admitCall, onCall } = options;
  const channelBySocket = new WeakMap<WebSocket, CallChannel>();
  const server = new WebSocketServer({
    noServer: true,
    path: CALL_SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });

  async function openCall(socket: WebSocket): Promise<void> {
    const sessionToken = await readSessionToken(socket, callTimeouts.authenticationMs);
    const { context, callsUsed } = await admitCall(sessionToken);
    const lines = await loadCallerLines(context.locale);
    if (socket.readyState !== socket.OPEN) return;

    const channel = createCallChannel(socket, callTimeouts, logger);
    channelBySocket.set(socket, channel);
    logger.info({ socketCount: server.clients.size }, "call opened");
    channel.sendMessage({ type: "open", callsUsed });
    onCall({ channel, context, lines });
  }

  function handleSocket(socket: WebSocket): void {
    socket.on("error", () => logger.info("invalid socket frame"));
    openCall(socket).catch((error: unknown) => {
      const channel = channelBySocket.get(socket);
      if (channel) channel.endCall("error", error);
      else closeSocket(socket, { type: "refusal", ...reportRefusal(error, logger) });
    });
  }

  function endSockets(): void {
    for (const socket of server.clients) {
      const channel = channelBySocket.get(socket);
      if (channel) channel.endCall("shutdown");
      else socket.terminate();
    }
  }

  return {
    async handleUpgrade(request, connection, head) {
      connection.on("error", () => connection.destroy());
      try {
        await admitUpgrade?.(request);
        if (server.clients.size >= maxSocketCount) {
          throw new RefusalError("serviceUnavailable", `All ${maxSocketCount} sockets are in use`);
        }
        server.handleUpgrade(request, connection, head, handleSocket);
      } catch (error) {
        refuseUpgrade(connection, reportRefusal(error, logger));
      }
    },
    async close(graceMs) {
      const timeoutId = setTimeout(endSockets, graceMs);
      await new Promise((resolve) => server.close(resolve));
      clearTimeout(timeoutId);
    },
  };
}
