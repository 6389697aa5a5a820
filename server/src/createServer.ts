import { CALL_SESSION_PATH } from "@wakeline/common/protocol/callSession";
import { ENTITLEMENT_PATH } from "@wakeline/common/protocol/entitlement";
import express from "express";

import { runCall } from "./call/runCall";
import { describeError } from "./errors/describeError";
import { RefusalError } from "./errors/RefusalError";
import { createCallSessionHandler } from "./http/createCallSessionHandler";
import { createEntitlementHandler } from "./http/createEntitlementHandler";
import { createErrorHandler } from "./http/createErrorHandler";
import { createRateLimiter } from "./http/createRateLimiter";
import type { Service } from "./http/startHttpServer";
import { createCallQuota } from "./quota/createCallQuota";
import { HOUR_MS } from "./quota/dates";
import type { ServerDependencies } from "./ServerDependencies";
import { createCallGateway } from "./socket/createCallGateway";
import { createTokenService } from "./tokens/createTokenService";

/** Fits a store receipt, and keeps a session token, which repeats the body, within one frame. */
const MAX_BODY_BYTES = 20_000;
const PRUNE_INTERVAL_MS = HOUR_MS;

export async function createServer(dependencies: ServerDependencies): Promise<Service> {
  const { config, callTimeouts, aiService, logger, getNowMs } = dependencies;
  const tokens = createTokenService(config.secret, getNowMs);
  const quota = createCallQuota(dependencies);
  const rateLimiter = createRateLimiter(config);

  const app = express();
  app.disable("x-powered-by");
  app.set("trust proxy", config.trustedProxyCount);
  app.use(rateLimiter.limitRequests, express.json({ limit: MAX_BODY_BYTES, inflate: false }));
  app.get("/health", async (_request, response) => {
    await quota.checkConnection();
    response.json({ status: "ok" });
  });
  app.post(ENTITLEMENT_PATH, createEntitlementHandler(dependencies, tokens));
  app.post(CALL_SESSION_PATH, createCallSessionHandler(dependencies, tokens, quota));
  app.use((_request, _response, next) => next(new RefusalError("notFound", "Unknown route")));
  app.use(createErrorHandler(logger));

  const gateway = createCallGateway({
    maxSocketCount: config.maxSocketCount,
    callTimeouts,
    logger,
    admitUpgrade: rateLimiter.countUpgrade,
    async admitCall(sessionToken) {
      const { context, ...claim } = await tokens.decryptSession(sessionToken);
      await quota.countCall(claim);
      return { context, callsUsed: claim.callCount + 1 };
    },
    onCall: (call) => runCall(call, aiService, callTimeouts),
  });

  async function pruneCounters(): Promise<void> {
    try {
      await quota.pruneCounters();
    } catch (error) {
      logger.warn({ error: describeError(error) }, "pruning failed");
    }
  }

  await pruneCounters();
  const pruneIntervalId = setInterval(pruneCounters, PRUNE_INTERVAL_MS).unref();

  return {
    handleRequest: app,
    handleUpgrade: gateway.handleUpgrade,
    async close(graceMs) {
      clearInterval(pruneIntervalId);
      await gateway.close(graceMs);
      rateLimiter.stop();
    },
  };
}
