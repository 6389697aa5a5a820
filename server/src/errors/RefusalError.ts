import type { Refusal, RefusalCode } from "@wakeline/common/protocol/refusals";

/** An expected failure. Its `message` is sent to the client and may be logged. */
export class RefusalError extends Error implements Refusal {
  override name = "RefusalError";

  constructor(
    readonly code: RefusalCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
