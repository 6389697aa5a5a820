import { androidpublisher } from "@googleapis/androidpublisher";

import { FREE_LOOPBACK_PORT } from "../../../dev/backend/localEnvironment";
import { startHttpServer } from "../../../server/src/http/startHttpServer";
import { createPlayStoreVerifier } from "../../../server/src/stores/createPlayStoreVerifier";

const EXPIRY_TIME = "2027-02-01T00:00:00.000Z";
const PURCHASE_PATH =
  "/androidpublisher/v3/applications/app.wakeline/purchases/subscriptionsv2/tokens/token-1";

/** Runs Google's client against a loopback server that answers with `status` and `body`. */
async function verifyReceipt(status: number, body: object) {
  const playServer = await startHttpServer(
    {
      handleRequest: (request, response) =>
        response
          .writeHead(request.url === PURCHASE_PATH ? status : 501, {
            "Content-Type": "application/json",
          })
          .end(JSON.stringify(body)),
    },
    FREE_LOOPBACK_PORT,
  );
  const verify = createPlayStoreVerifier(
    { packageName: "app.wakeline", productId: "premium" },
    // The default fetch is a dynamic ESM import, which Jest cannot load.
    androidpublisher({ version: "v3", rootUrl: playServer.url, fetchImplementation: fetch }),
  );
  return verify({ store: "google", token: "token-1" }).finally(playServer.stop);
}

function buildPurchase(state: string, productId = "premium") {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId, expiryTime: EXPIRY_TIME }],
  };
}

function buildError(code: number, reason: string) {
  return { error: { code, message: reason, errors: [{ message: reason, reason }] } };
}

it.each(["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])(
  "returns the expiry in state %s",
  async (state) => {
    expect(await verifyReceipt(200, buildPurchase(state))).toEqual({
      subscriptionId: "token-1",
      expiresAtMs: Date.parse(EXPIRY_TIME),
    });
  },
);

it.each([
  ["PENDING", "receiptPending"],
  ["EXPIRED", "receiptExpired"],
  ["PAUSED", "receiptExpired"],
  ["ON_HOLD", "receiptExpired"],
  ["PENDING_PURCHASE_CANCELED", "receiptExpired"],
  ["UNSPECIFIED", "storeUnavailable"],
])("refuses state %s with %s", async (state, code) => {
  await expect(verifyReceipt(200, buildPurchase(state))).rejects.toMatchObject({ code });
});

it("refuses a purchase of another product", async () => {
  await expect(verifyReceipt(200, buildPurchase("ACTIVE", "other"))).rejects.toMatchObject({
    code: "invalidReceipt",
  });
});

it.each([
  [400, "purchaseTokenDoesNotMatchPackageName", "invalidReceipt"],
  [404, "purchaseTokenNotFound", "invalidReceipt"],
  [410, "subscriptionPurchaseNoLongerAvailable", "receiptExpired"],
])("turns %i %s into %s", async (status, reason, code) => {
  await expect(verifyReceipt(status, buildError(status, reason))).rejects.toMatchObject({ code });
});

it.each([
  [401, "permissionDenied"],
  [404, "applicationNotFound"],
  [429, "rateLimitExceeded"],
  [503, "backendError"],
])("gives no verdict on %i %s", async (status, reason) => {
  await expect(verifyReceipt(status, buildError(status, reason))).rejects.toMatchObject({ status });
});
