import {
  type Entitlement,
  ENTITLEMENT_PATH,
  type EntitlementRequest,
  entitlementSchema,
} from "@wakeline/common/protocol/entitlement";

import type { Backend } from "../platform/Backend";
import { postJson, type RequestFailureCode } from "./postJson";

const DEFAULT_TIMEOUT_MS = 15_000;

/** The verdicts on the trial or receipt itself. No other failure may remove access. */
const DENIAL_CODES = [
  "trialExpired",
  "invalidReceipt",
  "receiptExpired",
  "receiptRevoked",
  "receiptPending",
] as const;

export type EntitlementResult =
  | { status: "granted"; entitlement: Entitlement }
  | { status: "denied"; code: (typeof DENIAL_CODES)[number] }
  /** The network, server or store failed, and the same request may succeed later. */
  | { status: "unavailable"; code: RequestFailureCode };

/** Exchanges a trial start or a store receipt for a signed entitlement. Never rejects. */
export async function requestEntitlement(
  backend: Backend,
  request: EntitlementRequest,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: { timeoutMs?: number } = {},
): Promise<EntitlementResult> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  const result = await postJson(backend, {
    path: ENTITLEMENT_PATH,
    body: request,
    responseSchema: entitlementSchema,
    signal: controller.signal,
  });
  clearTimeout(timeoutId);

  if (result.isOk) return { status: "granted", entitlement: result.body };
  const denialCode = DENIAL_CODES.find((code) => code === result.code);
  return denialCode
    ? { status: "denied", code: denialCode }
    : { status: "unavailable", code: result.code };
}
