import type { ServerMessage } from "@wakeline/common/protocol/messages";
import type { WebSocket } from "ws";

const NORMAL_CLOSE_CODE = 1000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2_000;

/** Sends `lastMessage` and closes `socket`, by force when the client does not respond. */
export function closeSocket(socket: WebSocket, lastMessage: ServerMessage): void {
  if (socket.readyState === socket.CLOSED) return;
  socket.send(JSON.stringify(lastMessage));
  socket.close(NORMAL_CLOSE_CODE);
  const timeoutId = setTimeout(() => socket.terminate(), CLOSE_HANDSHAKE_TIMEOUT_MS);
  socket.once("close", () => clearTimeout(timeoutId));
}
