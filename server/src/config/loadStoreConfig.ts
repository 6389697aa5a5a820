import { existsSync, readFileSync } from "node:fs";

import { z } from "zod";

import {
  createListSchema,
  type Environment,
  hasVariableWithPrefix,
  parseEnvironment,
} from "./parseEnvironment";

export interface AppStoreConfig {
  bundleId: string;
  appAppleId: number;
  productId: string;
  rootCertificates: Buffer[];
  issuerId: string;
  keyId: string;
  privateKey: string;
  isSandboxAccepted: boolean;
}

export interface PlayStoreConfig {
  packageName: string;
  productId: string;
  serviceAccountPath: string;
}

/** A store is null when none of its variables is set. */
export interface StoreConfig {
  appStore: AppStoreConfig | null;
  playStore: PlayStoreConfig | null;
}

const filePathSchema = z.string().refine(existsSync, "must be the path of an existing file");

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.string().regex(/^\d+$/, "must be the app's numeric Apple ID"),
  APP_STORE_PRODUCT_ID: z.string(),
  APP_STORE_ROOT_CERTIFICATE_FILES: createListSchema(filePathSchema),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY_FILE: filePathSchema,
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
});

const playStoreSchema = z.object({
  PLAY_STORE_PACKAGE_NAME: z.string(),
  PLAY_STORE_PRODUCT_ID: z.string(),
  PLAY_STORE_SERVICE_ACCOUNT_FILE: filePathSchema,
});

function loadAppStoreConfig(environment: Environment): AppStoreConfig | null {
  if (!hasVariableWithPrefix(environment, "APP_STORE_")) return null;
  const values = parseEnvironment(appStoreSchema, environment);
  return {
    bundleId: values.APP_STORE_BUNDLE_ID,
    appAppleId: Number(values.APP_STORE_APP_ID),
    productId: values.APP_STORE_PRODUCT_ID,
    rootCertificates: values.APP_STORE_ROOT_CERTIFICATE_FILES.map((path) => readFileSync(path)),
    issuerId: values.APP_STORE_ISSUER_ID,
    keyId: values.APP_STORE_KEY_ID,
    privateKey: readFileSync(values.APP_STORE_PRIVATE_KEY_FILE, "utf8"),
    isSandboxAccepted: values.APP_STORE_ACCEPT_SANDBOX,
  };
}

function loadPlayStoreConfig(environment: Environment): PlayStoreConfig | null {
  if (!hasVariableWithPrefix(environment, "PLAY_STORE_")) return null;
  const values = parseEnvironment(playStoreSchema, environment);
  return {
    packageName: values.PLAY_STORE_PACKAGE_NAME,
    productId: values.PLAY_STORE_PRODUCT_ID,
    serviceAccountPath: values.PLAY_STORE_SERVICE_ACCOUNT_FILE,
  };
}

export function loadStoreConfig(environment: Environment): StoreConfig {
  return { appStore: loadAppStoreConfig(environment), playStore: loadPlayStoreConfig(environment) };
}
