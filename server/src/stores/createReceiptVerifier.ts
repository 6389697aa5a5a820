import { AppStoreServerAPIClient } from "@apple/app-store-server-library";
import { androidpublisher, auth } from "@googleapis/androidpublisher";

import type { AppStoreConfig, PlayStoreConfig, StoreConfig } from "../config/loadStoreConfig";
import { RefusalError } from "../errors/RefusalError";
import { createAppStoreVerifier } from "./createAppStoreVerifier";
import { createPlayStoreVerifier } from "./createPlayStoreVerifier";
import type { VerifyReceipt } from "./Subscription";

const PLAY_SCOPE = "https://www.googleapis.com/auth/androidpublisher";

function connectAppStore(config: AppStoreConfig): VerifyReceipt {
  const { privateKey, keyId, issuerId, bundleId } = config;
  return createAppStoreVerifier(
    config,
    (environment) =>
      new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
  );
}

function connectPlayStore(config: PlayStoreConfig): VerifyReceipt {
  const googleAuth = new auth.GoogleAuth({
    keyFile: config.serviceAccountPath,
    scopes: PLAY_SCOPE,
  });
  return createPlayStoreVerifier(config, androidpublisher({ version: "v3", auth: googleAuth }));
}

export function createReceiptVerifier({ appStore, playStore }: StoreConfig): VerifyReceipt {
  const verifierByStore = {
    apple: appStore && connectAppStore(appStore),
    google: playStore && connectPlayStore(playStore),
  };

  return async (receipt) => {
    const verifyReceipt = verifierByStore[receipt.store];
    if (!verifyReceipt) {
      throw new RefusalError("storeUnavailable", `The ${receipt.store} store is not configured`);
    }
    return verifyReceipt(receipt);
  };
}
