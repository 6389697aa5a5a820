import { once } from "node:events";

import {
  type Entitlement,
  entitlementRequestSchema,
  type Receipt,
} from "@wakeline/common/protocol/entitlement";
import { TRIAL_DAY_COUNT, TRIAL_DURATION_MS } from "@wakeline/common/protocol/limits";
import type { RequestHandler } from "express";

import { RefusalError } from "../errors/RefusalError";
import { DAY_MS } from "../quota/dates";
import type { ServerDependencies } from "../ServerDependencies";
import { STORE_TIMEOUT_MS, type Subscription, type VerifyReceipt } from "../stores/Subscription";
import type { TokenService } from "../tokens/createTokenService";
import { parseBody } from "./parseBody";

/** Bounds how long a refunded subscription keeps its live calls. */
const SUBSCRIPTION_TOKEN_LIFETIME_MS = 2 * DAY_MS;
const MAX_CLOCK_SKEW_MS = DAY_MS;

interface Grant extends Pick<Entitlement, "accessUntilMs" | "tokenExpiresAtMs"> {
  /** Identifies whose daily calls the entitlement uses. */
  ownerId: string;
}

/** Nothing revokes a trial, so its token lasts until the trial ends. */
function grantTrial(installId: string, trialStartedAtMs: number, nowMs: number): Grant {
  if (trialStartedAtMs > nowMs + MAX_CLOCK_SKEW_MS) {
    throw new RefusalError("invalidDate", `trialStartedAtMs ${trialStartedAtMs} is in the future`);
  }
  const accessUntilMs = Math.min(trialStartedAtMs, nowMs) + TRIAL_DURATION_MS;
  if (accessUntilMs <= nowMs) {
    throw new RefusalError("trialExpired", `The ${TRIAL_DAY_COUNT}-day trial has ended`);
  }
  return { ownerId: `trial:${installId}`, accessUntilMs, tokenExpiresAtMs: accessUntilMs };
}

function grantSubscription(receipt: Receipt, subscription: Subscription, nowMs: number): Grant {
  const { subscriptionId, expiresAtMs } = subscription;
  if (expiresAtMs <= nowMs)
    throw new RefusalError("receiptExpired", "The subscription has expired");
  return {
    ownerId: `${receipt.store}:${subscriptionId}`,
    accessUntilMs: expiresAtMs,
    tokenExpiresAtMs: Math.min(expiresAtMs, nowMs + SUBSCRIPTION_TOKEN_LIFETIME_MS),
  };
}

async function queryStore(verifyReceipt: VerifyReceipt, receipt: Receipt): Promise<Subscription> {
  // Apple's client has no timeout option.
  const deadline = AbortSignal.timeout(STORE_TIMEOUT_MS);
  const timeout = once(deadline, "abort").then(() => Promise.reject(deadline.reason));
  try {
    return await Promise.race([verifyReceipt(receipt), timeout]);
  } catch (cause) {
    if (cause instanceof RefusalError) throw cause;
    const message = `The ${receipt.store} store gave no verdict on receipt`;
    throw new RefusalError("storeUnavailable", message, { cause });
  }
}

export function createEntitlementHandler(
  { verifyReceipt, getNowMs }: ServerDependencies,
  tokens: TokenService,
): RequestHandler {
  return async (request, response) => {
    const body = parseBody(entitlementRequestSchema, request.body);
    const { kind, installId } = body;
    const { ownerId, accessUntilMs, tokenExpiresAtMs } =
      body.kind === "trial"
        ? grantTrial(installId, body.trialStartedAtMs, getNowMs())
        : grantSubscription(
            body.receipt,
            await queryStore(verifyReceipt, body.receipt),
            getNowMs(),
          );

    const counterKey = tokens.hashCounterKey(ownerId);
    const token = await tokens.signEntitlement({ installId, kind, counterKey }, tokenExpiresAtMs);
    response.json({ kind, token, tokenExpiresAtMs, accessUntilMs } satisfies Entitlement);
  };
}
