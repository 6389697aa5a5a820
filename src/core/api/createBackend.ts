import type { Backend, Socket, SocketHandlers } from "../platform/Backend";

const ABNORMAL_CLOSURE_CODE = 1006;

function openSocket(url: string, { onOpen, onMessage, onClose }: SocketHandlers): Socket {
  // React Native implements `binaryType`, but its type declarations omit it.
  const socket: WebSocket & { binaryType?: string } = new WebSocket(url);
  socket.binaryType = "arraybuffer";
  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(event.data);
  socket.onclose = (event) => onClose(event.code ?? ABNORMAL_CLOSURE_CODE);
  return socket;
}

export function createBackend(url: string | null): Backend {
  return { url, fetch: (requestUrl, init) => fetch(requestUrl, init), openSocket };
}
