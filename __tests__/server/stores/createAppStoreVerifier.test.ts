import { APIError, APIException, Status } from "@apple/app-store-server-library";

import { createAppStoreVerifier } from "../../../server/src/stores/createAppStoreVerifier";
import { createCertificateChain } from "../../../test/server/createCertificateChain";

const EXPIRES_AT_MS = Date.parse("2027-02-01T00:00:00Z");
const LATER_MS = Date.parse("2027-03-01T00:00:00Z");

const chain = createCertificateChain();

const TRANSACTION = {
  bundleId: "app.wakeline",
  productId: "premium",
  environment: "Production",
  originalTransactionId: "1000",
  signedDate: Date.parse("2027-01-01T00:00:00Z"),
  expiresDate: EXPIRES_AT_MS,
};

function signTransaction(overrides: object = {}) {
  return chain.signPayload({ ...TRANSACTION, ...overrides });
}

interface Scenario {
  token?: string;
  /** What Apple's server reports for the subscription now. */
  lastTransaction?: object;
  apiError?: Error;
  isSandboxAccepted?: boolean;
}

async function verifyReceipt({
  token,
  lastTransaction,
  apiError,
  isSandboxAccepted = false,
}: Scenario) {
  const item = {
    originalTransactionId: "1000",
    status: Status.ACTIVE,
    signedTransactionInfo: token ?? (await signTransaction()),
  };
  const config = {
    rootCertificates: [chain.rootCertificate],
    bundleId: "app.wakeline",
    appAppleId: 1,
    productId: "premium",
    isSandboxAccepted,
  };
  const verify = createAppStoreVerifier(config, () => ({
    async getAllSubscriptionStatuses() {
      if (apiError) throw apiError;
      return { data: [{ lastTransactions: [{ ...item, ...lastTransaction }] }] };
    },
  }));
  return verify({ store: "apple", token: item.signedTransactionInfo });
}

it("returns the original transaction id and the expiry of a genuine receipt", async () => {
  expect(await verifyReceipt({})).toEqual({ subscriptionId: "1000", expiresAtMs: EXPIRES_AT_MS });
});

it("returns the expiry of a renewal that is newer than the receipt", async () => {
  const signedTransactionInfo = await signTransaction({ expiresDate: LATER_MS });

  const subscription = await verifyReceipt({ lastTransaction: { signedTransactionInfo } });

  expect(subscription.expiresAtMs).toBe(LATER_MS);
});

it("extends the expiry to the end of a billing grace period", async () => {
  const signedRenewalInfo = await signTransaction({ gracePeriodExpiresDate: LATER_MS });

  const subscription = await verifyReceipt({
    lastTransaction: { status: Status.BILLING_GRACE_PERIOD, signedRenewalInfo },
  });

  expect(subscription.expiresAtMs).toBe(LATER_MS);
});

it("refuses a receipt that was refunded after it was signed", async () => {
  const signedTransactionInfo = await signTransaction({ revocationDate: TRANSACTION.signedDate });

  await expect(verifyReceipt({ lastTransaction: { signedTransactionInfo } })).rejects.toMatchObject(
    {
      code: "receiptRevoked",
    },
  );
});

it.each([
  { bundleId: "app.other" },
  { productId: "other" },
  { environment: "Sandbox" },
  { environment: "Xcode" },
  { environment: "LocalTesting" },
])("refuses a genuine receipt with %j", async (overrides) => {
  const token = await signTransaction(overrides);

  await expect(verifyReceipt({ token })).rejects.toMatchObject({ code: "invalidReceipt" });
});

it("accepts a sandbox receipt when the operator allows it", async () => {
  const token = await signTransaction({ environment: "Sandbox" });

  expect(await verifyReceipt({ token, isSandboxAccepted: true })).toMatchObject({
    subscriptionId: "1000",
  });
});

it("refuses a receipt that is signed under another root", async () => {
  const token = await createCertificateChain().signPayload(TRANSACTION);

  await expect(verifyReceipt({ token })).rejects.toMatchObject({ code: "invalidReceipt" });
});

it("refuses a receipt whose payload was replaced", async () => {
  const [header, , signature] = (await signTransaction()).split(".");
  const [, payload] = (await signTransaction({ expiresDate: LATER_MS })).split(".");

  await expect(verifyReceipt({ token: `${header}.${payload}.${signature}` })).rejects.toMatchObject(
    {
      code: "invalidReceipt",
    },
  );
});

it("refuses a token that is not a JWS", async () => {
  await expect(verifyReceipt({ token: "test-receipt:1:a" })).rejects.toMatchObject({
    code: "invalidReceipt",
  });
});

it("refuses a transaction that Apple's server does not know", async () => {
  const apiError = new APIException(404, APIError.TRANSACTION_ID_NOT_FOUND);

  await expect(verifyReceipt({ apiError })).rejects.toMatchObject({ code: "invalidReceipt" });
});

it("gives no verdict when Apple's server fails", async () => {
  const apiError = new APIException(500, APIError.GENERAL_INTERNAL_RETRYABLE);

  await expect(verifyReceipt({ apiError })).rejects.toBe(apiError);
});
