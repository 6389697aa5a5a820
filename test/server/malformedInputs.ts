import { MAX_FRAME_BYTES } from "@wakeline/common/protocol/limits";
import type { WebSocket } from "ws";

interface MalformedInput {
  name: string;
  sendInput: (socket: WebSocket) => void;
}

function sendRepeatedly(socket: WebSocket, frame: string | Buffer, frameCount: number): void {
  for (let index = 0; index < frameCount; index++) socket.send(frame);
}

/** Each ends an open call with `protocolViolation`. */
export const PROTOCOL_VIOLATIONS: MalformedInput[] = [
  { name: "text that is not JSON", sendInput: (socket) => socket.send("{") },
  {
    name: "a message that only the server may send",
    sendInput: (socket) => socket.send('{"type":"end","reason":"passed"}'),
  },
  {
    name: "a second authenticate message",
    sendInput: (socket) => socket.send('{"type":"authenticate","sessionToken":"token"}'),
  },
  {
    name: "a typed answer of 501 characters",
    sendInput: (socket) => socket.send(`{"type":"typedAnswer","text":"${"a".repeat(501)}"}`),
  },
  { name: "half of an audio sample", sendInput: (socket) => socket.send(Buffer.alloc(3)) },
  {
    name: "30 s of audio at once",
    sendInput: (socket) => sendRepeatedly(socket, Buffer.alloc(MAX_FRAME_BYTES), 30),
  },
  {
    name: "30 typed answers at once",
    sendInput: (socket) => sendRepeatedly(socket, '{"type":"typedAnswer","text":"um"}', 30),
  },
  {
    name: "10,000 frames at once",
    sendInput: (socket) => sendRepeatedly(socket, '{"type":"keepAlive"}', 10_000),
  },
];

/** Each makes the WebSocket layer close with `closeCode`. */
export const INVALID_FRAMES: (MalformedInput & { closeCode: number })[] = [
  {
    name: "an oversized frame",
    sendInput: (socket) => socket.send(Buffer.alloc(MAX_FRAME_BYTES + 2)),
    closeCode: 1009,
  },
  {
    name: "text that is not UTF-8",
    sendInput: (socket) => socket.send(Buffer.of(0xff), { binary: false }),
    closeCode: 1007,
  },
];
