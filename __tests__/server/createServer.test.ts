import { CORRECT_ANSWER } from "../../test/server/callRequests";
import { openRawSocket, requestSessionToken } from "../../test/server/openRawSocket";
import { setUpTestServers } from "../../test/server/setUpTestServers";

const startServer = setUpTestServers();

it("reports its health", async () => {
  const { url } = await startServer();

  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: "ok" });
});

it("has no debug route", async () => {
  const server = await startServer();

  const response = await fetch(`${server.url}/debug/mode`, { method: "PUT" });

  expect(await response.json()).toMatchObject({ code: "notFound" });
});

describe("with the database down", () => {
  it("fails the health check", async () => {
    const server = await startServer();
    server.databaseProxy.startOutage();

    expect((await fetch(`${server.url}/health`)).status).toBe(503);
  });

  it("answers a session request with 503", async () => {
    const server = await startServer();
    server.databaseProxy.startOutage();

    const response = await server.postJson("/call/session", await server.createRequest());

    expect(response).toMatchObject({ status: 503, body: { code: "serviceUnavailable" } });
  });

  it("opens no call that it cannot count", async () => {
    const server = await startServer();
    const sessionToken = await requestSessionToken(server.backend, await server.createRequest());
    server.databaseProxy.startOutage();

    const socket = await openRawSocket(server.url, sessionToken);

    expect(await socket.waitForEvent("refusal")).toMatchObject({ code: "serviceUnavailable" });
  });

  it("continues an open call", async () => {
    const server = await startServer();
    const call = await server.openCall();
    await call.playTurn();
    server.databaseProxy.startOutage();

    call.sendTypedAnswer(CORRECT_ANSWER);

    expect(await call.waitForEvent("testResult")).toMatchObject({ isPassed: true });
  });

  it("opens calls again when the database is back", async () => {
    const server = await startServer();
    server.databaseProxy.startOutage();
    await fetch(`${server.url}/health`);
    server.databaseProxy.endOutage();

    const call = await server.openCall();

    expect(await call.waitForEvent("open")).toMatchObject({ callsUsed: 1 });
  });
});

describe("at shutdown", () => {
  it("lets a call finish within the grace period", async () => {
    const server = await startServer();
    const call = await server.openCall();
    await call.playTurn();

    const stopped = server.stop(30_000);
    call.sendTypedAnswer(CORRECT_ANSWER);
    await call.playTurn();
    await stopped;

    expect(await call.waitForEvent("close")).toMatchObject({ reason: "passed" });
  });

  it("ends a call that outlasts the grace period", async () => {
    const server = await startServer();
    const call = await server.openCall();
    await call.playTurn();

    await server.stop(10);

    expect(await call.waitForEvent("close")).toMatchObject({ reason: "shutdown" });
  });
});

describe("the log", () => {
  it("holds no name, transcript or token when an AI error quotes the request", async () => {
    const server = await startServer();
    const call = await server.openCall({ firstName: "Beatrix" });
    await call.playTurn();
    server.ai.selectFault = () => "overload";

    call.sendTypedAnswer("a private remark");
    await call.waitForEvent("close");

    expect(server.logLines.join()).toContain("The chat stage failed");
    expect(server.logLines.join()).not.toMatch(/Beatrix|private remark|eyJ/);
  });

  it("holds no part of a malformed body", async () => {
    const server = await startServer();

    await server.postJson("/call/session", '{"firstName": Beatrix}');

    expect(server.logLines.join()).not.toContain("Beatrix");
  });

  it("holds no receipt when a store error quotes it", async () => {
    const server = await startServer({
      verifyReceipt: ({ token }) => Promise.reject(new Error(`GET /tokens/${token} failed`)),
    });
    const receipt = { store: "google", token: "purchase-token" };

    await server.postJson("/entitlement", { kind: "subscription", installId: "a", receipt });

    expect(server.logLines.join()).toContain("storeUnavailable");
    expect(server.logLines.join()).not.toContain("purchase-token");
  });
});
