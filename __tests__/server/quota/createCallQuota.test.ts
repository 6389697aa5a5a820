import { QueryTypes } from "sequelize";

import { createTestReceipt } from "../../../dev/backend/testReceipts";
import { DAY_MS } from "../../../server/src/quota/dates";
import type { CallRequestOptions } from "../../../test/server/callRequests";
import { openRawSocket, requestSessionToken } from "../../../test/server/openRawSocket";
import {
  setUpTestServers,
  TEST_NOW_MS,
  type TestServer,
} from "../../../test/server/setUpTestServers";

const startServer = setUpTestServers();

const installId = "install-1";
const receipt = createTestReceipt({ subscriptionId: "s", expiresAtMs: TEST_NOW_MS + DAY_MS });

/** Returns `callsUsed` when the call opens, and the refusal code otherwise. */
async function attemptCall(server: TestServer, options?: CallRequestOptions) {
  const call = await server.openCall(options);
  const [result] = await Promise.allSettled([call.waitForEvent("open")]);
  call.abortCall();
  if (result.status === "fulfilled") return result.value.callsUsed;
  return call.listEvents("close").find((event) => event.reason === "refused")?.code;
}

async function attemptCalls(server: TestServer, callCount: number, options?: CallRequestOptions) {
  const results = [];
  while (results.length < callCount) results.push(await attemptCall(server, options));
  return results;
}

function listCounters({ database }: TestServer) {
  return database.query("SELECT * FROM call_counters", { type: QueryTypes.SELECT });
}

it("opens three calls on a date and refuses the fourth", async () => {
  const server = await startServer();

  expect(await attemptCalls(server, 4, { installId })).toEqual([1, 2, 3, "quotaExceeded"]);
});

it("refuses the fourth call with status 429", async () => {
  const server = await startServer();
  await attemptCalls(server, 3, { installId });

  const response = await server.postJson(
    "/call/session",
    await server.createRequest({ installId }),
  );

  expect(response.status).toBe(429);
});

it("starts a new count on the next date", async () => {
  const server = await startServer();
  await attemptCalls(server, 3, { installId });

  server.clock.nowMs += DAY_MS;

  expect(await attemptCall(server, { installId })).toBe(1);
});

it("does not count a session whose socket never opens", async () => {
  const server = await startServer();
  await requestSessionToken(server.backend, await server.createRequest({ installId }));

  expect(await attemptCall(server, { installId })).toBe(1);
});

it("refuses a replayed session token on another instance", async () => {
  const [first, second] = await Promise.all([startServer(), startServer()]);
  const sessionToken = await requestSessionToken(first.backend, await first.createRequest());
  await (await openRawSocket(first.url, sessionToken)).waitForEvent("open");

  const replay = await openRawSocket(second.url, sessionToken);

  expect(await replay.waitForEvent("refusal")).toMatchObject({ code: "sessionConflict" });
});

it("opens exactly three calls in rounds of 20 simultaneous opens over two instances", async () => {
  const servers = await Promise.all(
    [1, 2].map(() => startServer({ environment: { MAX_REQUESTS_PER_MINUTE: "1000" } })),
  );
  const attemptRound = () =>
    Promise.all(
      servers.flatMap((server) =>
        Array.from({ length: 10 }, () => attemptCall(server, { installId })),
      ),
    );

  // A round opens at least one call, because each client retries a conflict only once.
  const results = [
    await attemptRound(),
    await attemptRound(),
    await attemptRound(),
    await attemptRound(),
  ];

  expect(results.flat().filter(Number.isInteger).sort()).toEqual([1, 2, 3]);
});

it("shares the calls of a subscription with a new install that restores it", async () => {
  const server = await startServer();
  await attemptCalls(server, 2, { installId: "old-install", receipt });

  const results = await attemptCalls(server, 2, { installId: "new-install", receipt });

  expect(results).toEqual([3, "quotaExceeded"]);
});

it.each(["DAILY_TRIAL_CALL_CAP", "DAILY_TRIAL_CALL_CAP_PER_ADDRESS"])(
  "stops invented installs at %s",
  async (variableName) => {
    const server = await startServer({ environment: { [variableName]: "2" } });

    expect(await attemptCalls(server, 3)).toEqual([1, 1, "trialCapReached"]);
  },
);

it("applies the trial cap to a token that was issued before the cap was reached", async () => {
  const server = await startServer({ environment: { DAILY_TRIAL_CALL_CAP: "1" } });
  const sessionToken = await requestSessionToken(server.backend, await server.createRequest());
  await attemptCall(server);

  const lateSocket = await openRawSocket(server.url, sessionToken);

  expect(await lateSocket.waitForEvent("refusal")).toMatchObject({ code: "trialCapReached" });
});

it("does not apply the trial cap to a subscriber", async () => {
  const server = await startServer({ environment: { DAILY_TRIAL_CALL_CAP: "0" } });

  expect(await attemptCall(server, { receipt })).toBe(1);
});

it("stores neither the installId nor the address", async () => {
  const server = await startServer();
  await attemptCall(server, { installId });

  expect(JSON.stringify(await listCounters(server))).not.toMatch(/install-1|127\.0\.0\.1/);
});

it("prunes counters that are more than three days old", async () => {
  const { database } = await startServer();
  await database.query(
    "INSERT INTO call_counters VALUES ('2027-01-11', 'a', 1), ('2027-01-12', 'a', 1)",
  );

  const restartedServer = await startServer();

  expect(await listCounters(restartedServer)).toMatchObject([{ date: "2027-01-12" }]);
});
