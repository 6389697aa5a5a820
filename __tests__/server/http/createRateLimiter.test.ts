import { openRawSocket } from "../../../test/server/openRawSocket";
import { setUpTestServers } from "../../../test/server/setUpTestServers";

const startServer = setUpTestServers();

/** With a limit of one request, returns whether a second X-Forwarded-For value is refused. */
async function isSecondRequestLimited(proxyCount: number, firstValue: string, secondValue: string) {
  const server = await startServer({
    environment: { MAX_REQUESTS_PER_MINUTE: "1", TRUSTED_PROXY_COUNT: String(proxyCount) },
  });
  await server.postJson("/entitlement", {}, { "X-Forwarded-For": firstValue });
  const { status } = await server.postJson("/entitlement", {}, { "X-Forwarded-For": secondValue });
  return status === 429;
}

it("limits each client behind a proxy separately", async () => {
  expect(await isSecondRequestLimited(1, "192.0.2.1", "192.0.2.2")).toBe(false);
});

it("ignores X-Forwarded-For when there is no proxy", async () => {
  expect(await isSecondRequestLimited(0, "192.0.2.1", "192.0.2.2")).toBe(true);
});

it.each([
  ["entries that the client prepends", "192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1"],
  ["another port", "192.0.2.1:1000", "192.0.2.1:2000"],
  ["another address in an IPv6 subnet", "2001:db8::1", "2001:db8::2"],
])("does not give a new rate limit for %s", async (_name, firstValue, secondValue) => {
  expect(await isSecondRequestLimited(1, firstValue, secondValue)).toBe(true);
});

it("counts socket upgrades against the same rate limit", async () => {
  const server = await startServer({ environment: { MAX_REQUESTS_PER_MINUTE: "1" } });
  await server.postJson("/entitlement", {});

  await expect(openRawSocket(server.url)).rejects.toThrow("429");
});
