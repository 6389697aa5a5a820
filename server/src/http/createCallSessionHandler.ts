import { type CallSession, callSessionRequestSchema } from "@wakeline/common/protocol/callSession";
import type { RequestHandler } from "express";

import { RefusalError } from "../errors/RefusalError";
import type { CallQuota } from "../quota/createCallQuota";
import { isCurrentDate } from "../quota/dates";
import type { ServerDependencies } from "../ServerDependencies";
import type { TokenService } from "../tokens/createTokenService";
import { getClientAddress } from "./getClientAddress";
import { getSocketUrl } from "./getSocketUrl";
import { parseBody } from "./parseBody";

export function createCallSessionHandler(
  { config, getNowMs }: ServerDependencies,
  tokens: TokenService,
  quota: CallQuota,
): RequestHandler {
  return async (request, response) => {
    const body = parseBody(callSessionRequestSchema, request.body);
    const { installId, entitlementToken, localDate: date, ...context } = body;
    const { kind, counterKey } = await tokens.verifyEntitlement(entitlementToken, installId);
    if (!isCurrentDate(date, getNowMs())) {
      throw new RefusalError("invalidDate", `localDate ${date} is not current in any time zone`);
    }

    const address = getClientAddress(request, config.trustedProxyCount);
    const trialAddressKey = kind === "trial" ? tokens.hashCounterKey(`address:${address}`) : null;
    const claim = { counterKey, date, trialAddressKey };
    const callCount = await quota.checkAvailability(claim);
    const sessionToken = await tokens.encryptSession({ ...claim, callCount, context });
    response.json({ sessionToken, socketUrl: getSocketUrl(request) } satisfies CallSession);
  };
}
