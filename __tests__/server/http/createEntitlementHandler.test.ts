import { createTestReceipt } from "../../../dev/backend/testReceipts";
import { RefusalError } from "../../../server/src/errors/RefusalError";
import { DAY_MS, HOUR_MS } from "../../../server/src/quota/dates";
import type { VerifyReceipt } from "../../../server/src/stores/Subscription";
import { requestEntitlement } from "../../../src/core/api/requestEntitlement";
import { setUpTestServers, TEST_NOW_MS } from "../../../test/server/setUpTestServers";

const startServer = setUpTestServers();

async function requestTrial(trialStartedAtMs: number) {
  const { backend } = await startServer();
  return requestEntitlement(backend, { kind: "trial", installId: "a", trialStartedAtMs });
}

async function requestSubscription(expiresAtMs: number, verifyReceipt?: VerifyReceipt) {
  const { backend } = await startServer({ verifyReceipt });
  const receipt = createTestReceipt({ subscriptionId: "subscription-1", expiresAtMs });
  return requestEntitlement(backend, { kind: "subscription", installId: "a", receipt });
}

describe("a trial", () => {
  it("lasts 7 days from day 0", async () => {
    expect(await requestTrial(TEST_NOW_MS)).toMatchObject({
      entitlement: { kind: "trial", accessUntilMs: TEST_NOW_MS + 7 * DAY_MS },
    });
  });

  it("is granted a millisecond before day 7", async () => {
    expect(await requestTrial(TEST_NOW_MS - 7 * DAY_MS + 1)).toMatchObject({ status: "granted" });
  });

  it("is denied on day 7", async () => {
    expect(await requestTrial(TEST_NOW_MS - 7 * DAY_MS)).toEqual({
      status: "denied",
      code: "trialExpired",
    });
  });

  it("is not extended by a phone clock that is an hour ahead", async () => {
    expect(await requestTrial(TEST_NOW_MS + HOUR_MS)).toMatchObject({
      entitlement: { accessUntilMs: TEST_NOW_MS + 7 * DAY_MS },
    });
  });

  it("cannot start two days from now", async () => {
    expect(await requestTrial(TEST_NOW_MS + 2 * DAY_MS)).toMatchObject({ code: "invalidDate" });
  });
});

describe("a subscription", () => {
  const NEXT_MONTH_MS = TEST_NOW_MS + 30 * DAY_MS;

  it("has the store's expiry and a token for two days", async () => {
    expect(await requestSubscription(NEXT_MONTH_MS)).toMatchObject({
      entitlement: { accessUntilMs: NEXT_MONTH_MS, tokenExpiresAtMs: TEST_NOW_MS + 2 * DAY_MS },
    });
  });

  it("has no token that outlasts it", async () => {
    expect(await requestSubscription(TEST_NOW_MS + HOUR_MS)).toMatchObject({
      entitlement: { tokenExpiresAtMs: TEST_NOW_MS + HOUR_MS },
    });
  });

  it("is denied once it has expired", async () => {
    expect(await requestSubscription(TEST_NOW_MS)).toEqual({
      status: "denied",
      code: "receiptExpired",
    });
  });

  it("is denied after a refund", async () => {
    const reportRefund = () => Promise.reject(new RefusalError("receiptRevoked", "Refunded"));

    expect(await requestSubscription(NEXT_MONTH_MS, reportRefund)).toEqual({
      status: "denied",
      code: "receiptRevoked",
    });
  });

  it("is retryable, and not denied, during a store outage", async () => {
    const failToConnect = () => Promise.reject(new Error("ECONNRESET"));

    expect(await requestSubscription(NEXT_MONTH_MS, failToConnect)).toEqual({
      status: "unavailable",
      code: "storeUnavailable",
    });
  });
});
