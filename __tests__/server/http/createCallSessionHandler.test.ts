import { DAY_MS } from "../../../server/src/quota/dates";
import { requestSessionToken } from "../../../test/server/openRawSocket";
import { setUpTestServers } from "../../../test/server/setUpTestServers";

const startServer = setUpTestServers();

it("returns a socket URL that holds no token", async () => {
  const server = await startServer();

  const { body } = await server.postJson("/call/session", await server.createRequest());

  expect(body).toMatchObject({ socketUrl: `${server.url.replace("http", "ws")}/call/socket` });
});

it("returns a wss URL behind a proxy that terminates TLS", async () => {
  const server = await startServer({ environment: { TRUSTED_PROXY_COUNT: "1" } });
  const headers = { "X-Forwarded-Proto": "https" };

  const { body } = await server.postJson("/call/session", await server.createRequest(), headers);

  expect(body).toMatchObject({ socketUrl: expect.stringMatching(/^wss:/) });
});

it("encrypts the name in the session token", async () => {
  const server = await startServer();
  const request = await server.createRequest({ firstName: "Beatrix" });

  const token = await requestSessionToken(server.backend, request);

  const decodedParts = token.split(".").map((part) => Buffer.from(part, "base64url").toString());
  expect(decodedParts.join()).not.toContain("Beatrix");
});

it("refuses an entitlement that is signed with another secret", async () => {
  const server = await startServer();
  const forger = await startServer({ environment: { SERVER_SECRET: "x".repeat(32) } });

  const response = await server.postJson("/call/session", await forger.createRequest());

  expect(response).toMatchObject({ status: 401, body: { code: "invalidEntitlement" } });
});

it("refuses the entitlement of another install", async () => {
  const server = await startServer();
  const request = { ...(await server.createRequest()), installId: "other" };

  const response = await server.postJson("/call/session", request);

  expect(response).toMatchObject({ status: 401, body: { code: "invalidEntitlement" } });
});

it("refuses an expired entitlement", async () => {
  const server = await startServer();
  const request = await server.createRequest();
  server.clock.nowMs += 7 * DAY_MS;

  const response = await server.postJson("/call/session", request);

  expect(response).toMatchObject({ status: 401, body: { code: "entitlementExpired" } });
});

it.each([
  ["2027-01-13", 400],
  ["2027-01-14", 200],
  ["2027-01-15", 200],
  ["2027-01-16", 400],
])("at 06:00 UTC on 2027-01-15, answers localDate %s with %i", async (localDate, status) => {
  const server = await startServer();

  const response = await server.postJson(
    "/call/session",
    await server.createRequest({ localDate }),
  );

  expect(response.status).toBe(status);
});

it.each([
  ["callerId", "nobody"],
  ["locale", "xx"],
  ["localDate", "2027-02-30"],
  ["firstName", "a".repeat(41)],
  ["progress", null],
])("refuses an invalid %s, and names the field", async (fieldName, value) => {
  const server = await startServer();
  const request = { ...(await server.createRequest()), [fieldName]: value };

  expect(await server.postJson("/call/session", request)).toEqual({
    status: 400,
    body: { code: "invalidRequest", message: expect.stringContaining(fieldName) },
  });
});

it.each([
  ["malformed JSON", "{"],
  ["an empty body", ""],
  ["an array", "[]"],
  ["a body of 30 KB", JSON.stringify({ firstName: "a".repeat(30_000) })],
])("refuses %s", async (_name, body) => {
  const server = await startServer();

  const response = await server.postJson("/call/session", body);

  expect(response).toMatchObject({ status: 400, body: { code: "invalidRequest" } });
});
