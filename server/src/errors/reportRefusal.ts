import { type Refusal, REFUSAL_HTTP_STATUSES } from "@wakeline/common/protocol/refusals";
import type { Logger } from "pino";

import { describeError } from "./describeError";
import { RefusalError } from "./RefusalError";

/** Logs `error` and returns the refusal that the client receives for it. */
export function reportRefusal(error: unknown, logger: Logger): Refusal {
  const { code, message } =
    error instanceof RefusalError ? error : new RefusalError("internalError", "Unexpected error");

  if (REFUSAL_HTTP_STATUSES[code] >= 500) {
    logger.error({ code, error: describeError(error) }, "request failed");
  } else {
    logger.info({ code }, "request refused");
  }
  return { code, message };
}
