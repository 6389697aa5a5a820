import type { ServerMessage } from "@wakeline/common/protocol/messages";

import type { Backend, SocketHandlers } from "../../../../src/core/platform/Backend";
import { buildCallRequest } from "../../../../test/server/callRequests";
import { openTestCall } from "../../../../test/server/openTestCall";

const CONFLICT: ServerMessage = { type: "refusal", code: "sessionConflict", message: "" };
const CALLER_TEXT: ServerMessage = {
  type: "callerText",
  text: "Hi.",
  isSecret: false,
  sampleRateHz: 24_000,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFakeSocket(handlers: SocketHandlers) {
  const sentFrames: unknown[] = [];
  return {
    ...handlers,
    sentFrames,
    send: (data: unknown) =>
      void sentFrames.push(typeof data === "string" ? JSON.parse(data) : data),
    close: jest.fn(() => handlers.onClose(1000)),
    receiveMessage: (message: ServerMessage) => handlers.onMessage(JSON.stringify(message)),
  };
}

async function startConnection(overrides: Partial<Backend> = {}) {
  const sockets: ReturnType<typeof createFakeSocket>[] = [];
  const backend: Backend = {
    url: "https://server.invalid",
    fetch: async () => ({
      status: 200,
      json: async () => ({
        sessionToken: `token-${sockets.length}`,
        socketUrl: "wss://server.invalid",
      }),
    }),
    openSocket(_url, handlers) {
      const socket = createFakeSocket(handlers);
      sockets.push(socket);
      return socket;
    },
    ...overrides,
  };
  const call = openTestCall(backend, buildCallRequest());

  async function getSocket() {
    await jest.advanceTimersByTimeAsync(0);
    const socket = sockets.at(-1);
    if (!socket) throw new Error("No socket was opened");
    return socket;
  }

  return { call, sockets, getSocket };
}

async function openCall() {
  const { call, getSocket } = await startConnection();
  const socket = await getSocket();
  socket.receiveMessage({ type: "open", callsUsed: 1 });
  return { call, socket };
}

describe("before open", () => {
  it("sends the token as the first message", async () => {
    const socket = await (await startConnection()).getSocket();

    socket.onOpen();

    expect(socket.sentFrames).toEqual([{ type: "authenticate", sessionToken: "token-0" }]);
  });

  it.each<[string, Partial<Backend>, string]>([
    ["no server URL", { url: null }, "unreachable"],
    ["a network error", { fetch: () => Promise.reject(new Error("offline")) }, "unreachable"],
    ["a captive portal", { fetch: async () => new Response("<html>") }, "unreachable"],
    [
      "status 429",
      {
        fetch: async () => ({
          status: 429,
          json: async () => ({ code: "quotaExceeded", message: "" }),
        }),
      },
      "quotaExceeded",
    ],
  ])("reports %s as refused", async (_name, overrides, code) => {
    const { call } = await startConnection(overrides);

    await jest.advanceTimersByTimeAsync(0);

    expect(call.events).toEqual([{ type: "close", reason: "refused", code }]);
  });

  it("times out after 5 s", async () => {
    const { call } = await startConnection();

    await jest.advanceTimersByTimeAsync(5_000);

    expect(call.events).toEqual([{ type: "close", reason: "openTimeout" }]);
  });

  it("retries a conflict with a new token", async () => {
    const { getSocket } = await startConnection();
    (await getSocket()).receiveMessage(CONFLICT);

    const secondSocket = await getSocket();
    secondSocket.onOpen();

    expect(secondSocket.sentFrames).toMatchObject([{ sessionToken: "token-1" }]);
  });

  it("does not retry a second conflict", async () => {
    const { call, getSocket } = await startConnection();

    (await getSocket()).receiveMessage(CONFLICT);
    (await getSocket()).receiveMessage(CONFLICT);

    expect(call.events).toEqual([{ type: "close", reason: "refused", code: "sessionConflict" }]);
  });

  it("opens no socket after an abort", async () => {
    const { call, sockets } = await startConnection();

    call.abortCall();
    await jest.advanceTimersByTimeAsync(0);

    expect(sockets).toEqual([]);
  });
});

describe("turn-taking", () => {
  it("labels audio with the sample rate of its text", async () => {
    const { call, socket } = await openCall();
    socket.receiveMessage({ type: "turnStart", turnIndex: 0 });
    socket.receiveMessage(CALLER_TEXT);

    socket.onMessage(Int16Array.of(5, -5).buffer);

    expect(call.events.at(-1)).toEqual({
      type: "callerAudio",
      samples: Int16Array.of(5, -5),
      sampleRateHz: 24_000,
    });
  });

  it("sends no audio while the caller has the turn", async () => {
    const { call, socket } = await openCall();
    socket.receiveMessage({ type: "turnStart", turnIndex: 0 });
    socket.receiveMessage({ type: "turnEnd" });

    call.sendAudio(new Int16Array(320));

    expect(socket.sentFrames).toEqual([]);
  });

  it("splits long audio into frames that the server accepts", async () => {
    const { call, socket } = await openCall();

    call.sendAudio(new Int16Array(20_000));

    expect(socket.sentFrames).toEqual([new Uint8Array(32_000), new Uint8Array(8_000)]);
  });

  it("drops the rest of an interrupted turn", async () => {
    const { call, socket } = await openCall();
    socket.receiveMessage({ type: "turnStart", turnIndex: 0 });

    call.interruptCaller();
    socket.receiveMessage(CALLER_TEXT);
    socket.onMessage(new ArrayBuffer(2));
    socket.receiveMessage({ type: "turnEnd" });

    expect(call.events.map(({ type }) => type)).toEqual(["open", "turnStart"]);
  });

  it("does not report playback of a turn that has not ended", async () => {
    const { call, socket } = await openCall();
    socket.receiveMessage({ type: "turnStart", turnIndex: 1 });

    call.reportPlaybackFinished();

    expect(socket.sentFrames).toEqual([]);
  });
});

describe("after open", () => {
  it("reports a stall within 2 s of the last frame", async () => {
    const { call } = await openCall();

    jest.advanceTimersByTime(1_999);

    expect(call.events.at(-1)).toEqual({ type: "close", reason: "stalled" });
  });

  it("keeps a silent call alive while heartbeats arrive", async () => {
    const { socket } = await openCall();
    setInterval(() => socket.receiveMessage({ type: "heartbeat" }), 400);

    jest.advanceTimersByTime(10_000);

    expect(socket.sentFrames).toEqual([{ type: "keepAlive" }, { type: "keepAlive" }]);
  });

  it("reports a closed socket as dropped", async () => {
    const { call, socket } = await openCall();

    socket.onClose(1006);

    expect(call.events.at(-1)).toEqual({ type: "close", reason: "dropped" });
  });

  it("reports a malformed frame as dropped", async () => {
    const { call, socket } = await openCall();

    socket.onMessage("{");

    expect(call.events.at(-1)).toEqual({ type: "close", reason: "dropped" });
  });

  it("reports the server's end reason as the only close", async () => {
    const { call, socket } = await openCall();

    socket.receiveMessage({ type: "end", reason: "error" });
    socket.onClose(1000);

    expect(call.listEvents("close")).toEqual([{ type: "close", reason: "error" }]);
  });

  it("releases the socket and its timers on an abort", async () => {
    const { call, socket } = await openCall();

    call.abortCall();

    expect(socket.close).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });
});
