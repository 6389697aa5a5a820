import type { AppDependencies } from "../../../../core/platform/AppDependencies";

const RETRY_DELAY_MS = 2_000;

interface RetrierOptions extends Pick<AppDependencies, "logError"> {
  operationName: string;
  /** Aborting cancels the retries. */
  signal: AbortSignal;
}

/**
 * Returns a function that runs `operation` and resolves after that attempt, whatever its result.
 * A failure is logged and retried until an attempt succeeds.
 */
export function createRetrier(
  operation: () => Promise<unknown>,
  { logError, operationName, signal }: RetrierOptions,
): () => Promise<void> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return async function attemptOperation() {
    if (signal.aborted) return;
    try {
      await operation();
    } catch (error) {
      logError(`${operationName} failed`, error);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(attemptOperation, RETRY_DELAY_MS);
    }
  };
}
