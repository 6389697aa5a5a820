import { pino } from "pino";

import { allowLocalOrigins } from "../../../dev/backend/allowLocalOrigins";
import { createFakeCallServer } from "../../../dev/backend/createFakeCallServer";
import { FREE_LOOPBACK_PORT } from "../../../dev/backend/localEnvironment";
import { createTestReceipt } from "../../../dev/backend/testReceipts";
import { type RunningServer, startHttpServer } from "../../../server/src/http/startHttpServer";
import {
  type CallRequestOptions,
  CORRECT_ANSWER,
  createEntitledRequest,
  createNodeBackend,
} from "../../../test/server/callRequests";
import { openTestCall } from "../../../test/server/openTestCall";

let server: RunningServer;

beforeEach(async () => {
  const service = allowLocalOrigins(createFakeCallServer(pino({ enabled: false })));
  server = await startHttpServer(service, FREE_LOOPBACK_PORT);
});
afterEach(() => server.stop());

function setMode(mode: string) {
  return fetch(`${server.url}/debug/mode`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ mode }),
  });
}

async function openCall(options?: CallRequestOptions) {
  const backend = createNodeBackend(server.url);
  return openTestCall(backend, await createEntitledRequest(backend, options));
}

it("completes a call on a typed answer", async () => {
  const call = await openCall();
  await call.playTurn();

  call.sendTypedAnswer(CORRECT_ANSWER);
  await call.playTurn();

  expect(await call.waitForEvent("close")).toMatchObject({ reason: "passed" });
});

it("sends audible audio", async () => {
  const { samples } = await (await openCall()).waitForEvent("callerAudio");

  expect(Math.max(...samples)).toBeGreaterThan(8_000);
});

it("opens a call on a test receipt for a phone whose clock is years ahead", async () => {
  const nowMs = Date.parse("2040-01-01");
  const receipt = createTestReceipt({ subscriptionId: "a", expiresAtMs: nowMs + 1 });

  const call = await openCall({ nowMs, receipt });

  expect(await call.waitForEvent("open")).toMatchObject({ callsUsed: 1 });
});

it.each([
  ["delay", "openTimeout"],
  ["refuse", "refused"],
  ["drop", "dropped"],
  ["error", "error"],
])("in mode %s, closes the call with %s", async (mode, reason) => {
  await setMode(mode);

  const call = await openCall();

  expect(await call.waitForEvent("close")).toMatchObject({ reason });
});

it("refuses an unknown mode", async () => {
  expect((await setMode("slow")).status).toBe(400);
});

it.each([
  ["http://localhost:5173", "http://localhost:5173"],
  ["https://site.invalid", null],
])("answers a preflight from %s with the allowed origin %s", async (origin, allowedOrigin) => {
  const response = await fetch(server.url, { method: "OPTIONS", headers: { Origin: origin } });

  expect(response.headers.get("Access-Control-Allow-Origin")).toBe(allowedOrigin);
});
