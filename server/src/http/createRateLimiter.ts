import type { IncomingMessage } from "node:http";

import type { RequestHandler } from "express";
import { MemoryStore, rateLimit } from "express-rate-limit";

import type { ServerConfig } from "../config/loadServerConfig";
import { RefusalError } from "../errors/RefusalError";
import { getClientAddress } from "./getClientAddress";

const WINDOW_MS = 60_000;

/** One rate limit per client address, shared by HTTP requests and socket upgrades. */
export interface RateLimiter {
  limitRequests: RequestHandler;
  /** Counts an upgrade, which bypasses Express, and rejects when it exceeds the rate limit. */
  countUpgrade(request: IncomingMessage): Promise<void>;
  stop(): void;
}

export function createRateLimiter(config: ServerConfig): RateLimiter {
  const { maxRequestsPerMinute: limit, trustedProxyCount } = config;
  const store = new MemoryStore();

  function createLimitError(): RefusalError {
    return new RefusalError("rateLimited", `An address may send ${limit} requests a minute`);
  }

  return {
    limitRequests: rateLimit({
      store,
      limit,
      windowMs: WINDOW_MS,
      standardHeaders: true,
      legacyHeaders: false,
      keyGenerator: (request) => getClientAddress(request, trustedProxyCount),
      handler: (_request, _response, next) => next(createLimitError()),
    }),
    async countUpgrade(request) {
      const { totalHits } = await store.increment(getClientAddress(request, trustedProxyCount));
      if (totalHits > limit) throw createLimitError();
    },
    stop: () => store.shutdown(),
  };
}
