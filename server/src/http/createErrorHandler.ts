import { REFUSAL_HTTP_STATUSES } from "@wakeline/common/protocol/refusals";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import { RefusalError } from "../errors/RefusalError";
import { reportRefusal } from "../errors/reportRefusal";

/** What `express.json` raises for a body that is malformed, too large or cut off. */
const bodyErrorSchema = z.object({ status: z.int().min(400).max(499), type: z.string() });

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const bodyError = bodyErrorSchema.safeParse(error).data;
    const refusal = reportRefusal(
      bodyError ? new RefusalError("invalidRequest", `body: ${bodyError.type}`) : error,
      logger,
    );
    response.status(REFUSAL_HTTP_STATUSES[refusal.code]).json(refusal);
  };
}
