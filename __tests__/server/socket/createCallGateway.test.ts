import { openRawSocket, requestSessionToken } from "../../../test/server/openRawSocket";
import { setUpTestServers } from "../../../test/server/setUpTestServers";

const startServer = setUpTestServers();

it("refuses an entitlement in place of a session token", async () => {
  const server = await startServer();
  const { entitlementToken } = await server.createRequest();

  const socket = await openRawSocket(server.url, entitlementToken);

  expect(await socket.waitForEvent("refusal")).toMatchObject({ code: "invalidSessionToken" });
});

it("refuses a session token after 30 s", async () => {
  const server = await startServer();
  const sessionToken = await requestSessionToken(server.backend, await server.createRequest());
  server.clock.nowMs += 30_000;

  const socket = await openRawSocket(server.url, sessionToken);

  expect(await socket.waitForEvent("refusal")).toMatchObject({ code: "invalidSessionToken" });
});

it("refuses audio before authentication", async () => {
  const server = await startServer();
  const { socket, waitForEvent } = await openRawSocket(server.url);

  socket.send(Buffer.alloc(640));

  expect(await waitForEvent("refusal")).toMatchObject({ code: "invalidRequest" });
});

it("refuses a socket that never authenticates", async () => {
  const server = await startServer({ callTimeouts: { authenticationMs: 20 } });

  const socket = await openRawSocket(server.url);

  expect(await socket.waitForEvent("refusal")).toMatchObject({ code: "invalidRequest" });
});

it("answers 503 to a socket beyond MAX_SOCKET_COUNT", async () => {
  const server = await startServer({ environment: { MAX_SOCKET_COUNT: "1" } });
  await openRawSocket(server.url);

  await expect(openRawSocket(server.url)).rejects.toThrow("503");
});
