import { requestEntitlement } from "../../../../src/core/api/requestEntitlement";
import type { Backend } from "../../../../src/core/platform/Backend";

function requestTrial(fetch: Backend["fetch"]) {
  return requestEntitlement(
    { url: "https://server.invalid/", fetch, openSocket: jest.fn() },
    { kind: "trial", installId: "a", trialStartedAtMs: 0 },
    { timeoutMs: 10 },
  );
}

it("accepts a server URL with a trailing slash", async () => {
  const fetch = jest.fn();

  await requestTrial(fetch);

  expect(fetch).toHaveBeenCalledWith("https://server.invalid/entitlement", expect.anything());
});

it("is unavailable when the server does not answer in time", async () => {
  const result = await requestTrial(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal?.addEventListener("abort", reject)),
  );

  expect(result).toEqual({ status: "unavailable", code: "unreachable" });
});

it("does not take a proxy's 403 page for a denial", async () => {
  const result = await requestTrial(async () => new Response("Forbidden", { status: 403 }));

  expect(result).toEqual({ status: "unavailable", code: "unreachable" });
});
