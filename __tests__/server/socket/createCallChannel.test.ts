import { setTimeout as sleep } from "node:timers/promises";

import { CORRECT_ANSWER } from "../../../test/server/callRequests";
import { INVALID_FRAMES, PROTOCOL_VIOLATIONS } from "../../../test/server/malformedInputs";
import { openRawSocket, requestSessionToken } from "../../../test/server/openRawSocket";
import { setUpTestServers, type TestServer } from "../../../test/server/setUpTestServers";

const startServer = setUpTestServers();

async function openRawCall(server: TestServer) {
  const sessionToken = await requestSessionToken(server.backend, await server.createRequest());
  const rawSocket = await openRawSocket(server.url, sessionToken);
  await rawSocket.waitForEvent("open");
  return rawSocket;
}

it.each(PROTOCOL_VIOLATIONS)("ends a call that sends $name", async ({ sendInput }) => {
  const { socket, waitForEvent } = await openRawCall(await startServer());

  sendInput(socket);

  expect(await waitForEvent("end")).toMatchObject({ reason: "protocolViolation" });
});

it.each(INVALID_FRAMES)("closes with $closeCode on $name", async ({ sendInput, closeCode }) => {
  const { socket, waitForEvent } = await openRawCall(await startServer());

  sendInput(socket);

  expect(await waitForEvent("close")).toMatchObject({ code: closeCode });
});

it("continues other calls after a violation", async () => {
  const server = await startServer();
  const call = await server.openCall();
  await call.playTurn();
  const violator = await openRawCall(server);
  violator.socket.send("{");
  await violator.waitForEvent("close");

  call.sendTypedAnswer(CORRECT_ANSWER);

  expect(await call.waitForEvent("testResult")).toMatchObject({ isPassed: true });
});

it("sends heartbeats while the AI service is silent", async () => {
  const server = await startServer();
  server.ai.selectFault = () => "stall";

  const { waitForEvent } = await openRawCall(server);

  expect(await waitForEvent("heartbeat")).toBeDefined();
});

it("ends a call at the time limit", async () => {
  const { waitForEvent } = await openRawCall(await startServer({ callTimeouts: { callMs: 50 } }));

  expect(await waitForEvent("end")).toMatchObject({ reason: "timeLimit" });
});

it("ends a call whose client sends nothing", async () => {
  const { waitForEvent } = await openRawCall(await startServer({ callTimeouts: { idleMs: 50 } }));

  expect(await waitForEvent("end")).toMatchObject({ reason: "idle" });
});

it("ends a call whose client reads nothing", async () => {
  const server = await startServer({ callTimeouts: { pongMs: 50 } });
  const { socket } = await openRawCall(server);

  socket.pause();
  while (!server.logLines.join().includes("call ended")) await sleep(10);
  socket.terminate();

  expect(server.logLines.at(-1)).toContain('"reason":"slowReader"');
});
