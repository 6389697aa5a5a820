import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";

import type { AppStoreConfig } from "../config/loadStoreConfig";
import { RefusalError } from "../errors/RefusalError";
import type { Subscription, VerifyReceipt } from "./Subscription";

export type AppStoreClient = Pick<AppStoreServerAPIClient, "getAllSubscriptionStatuses">;

interface AppStore {
  client: AppStoreClient;
  verifier: SignedDataVerifier;
}

type VerifierConfig = Omit<AppStoreConfig, "issuerId" | "keyId" | "privateKey">;

// A certificate revocation check would add nothing: Apple's server confirms every transaction.
const ENABLE_ONLINE_CHECKS = false;

const UNKNOWN_TRANSACTION_ERRORS: (number | null)[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

/** Returns null when `token` is genuine but belongs to another environment. */
async function decodeTransaction(
  { verifier }: AppStore,
  token: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(token);
  } catch (error) {
    if (!(error instanceof VerificationException)) throw error;
    if (error.status === VerificationStatus.INVALID_ENVIRONMENT) return null;
    const statusName = VerificationStatus[error.status];
    throw new RefusalError("invalidReceipt", `receipt failed verification with ${statusName}`);
  }
}

async function fetchLastTransaction(
  { client }: AppStore,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
    return data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) {
      return undefined;
    }
    throw error;
  }
}

/** A signed transaction cannot show a later renewal or refund, so this asks Apple's server. */
async function fetchSubscription(
  store: AppStore,
  subscriptionId: string,
  productId: string,
): Promise<Subscription> {
  const item = await fetchLastTransaction(store, subscriptionId);
  if (!item?.signedTransactionInfo) {
    throw new RefusalError("invalidReceipt", "The App Store has no subscription for receipt");
  }

  const transaction = await store.verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  if (item.status === Status.REVOKED || transaction.revocationDate !== undefined) {
    throw new RefusalError("receiptRevoked", "The subscription was refunded or revoked");
  }
  if (transaction.productId !== productId || transaction.expiresDate === undefined) {
    throw new RefusalError("invalidReceipt", `The subscription is no longer for ${productId}`);
  }
  if (item.status !== Status.BILLING_GRACE_PERIOD || !item.signedRenewalInfo) {
    return { subscriptionId, expiresAtMs: transaction.expiresDate };
  }

  const renewal = await store.verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  return { subscriptionId, expiresAtMs: renewal.gracePeriodExpiresDate ?? transaction.expiresDate };
}

export function createAppStoreVerifier(
  { rootCertificates, bundleId, appAppleId, productId, isSandboxAccepted }: VerifierConfig,
  createClient: (environment: Environment) => AppStoreClient,
): VerifyReceipt {
  // The library skips the signature check in its other environments, so they are never listed.
  const environments = isSandboxAccepted
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const stores = environments.map((environment) => ({
    client: createClient(environment),
    verifier: new SignedDataVerifier(
      rootCertificates,
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appAppleId,
    ),
  }));

  return async ({ token }) => {
    for (const store of stores) {
      const transaction = await decodeTransaction(store, token);
      if (transaction === null) continue;
      if (transaction.productId !== productId || !transaction.originalTransactionId) {
        throw new RefusalError("invalidReceipt", `receipt is not for ${productId}`);
      }
      return fetchSubscription(store, transaction.originalTransactionId, productId);
    }
    throw new RefusalError("invalidReceipt", `receipt is not from ${environments.join(" or ")}`);
  };
}
