import { createChildController, waitForAbort } from "./abortSignals";

interface Watchdog {
  /** Aborts at either timeout, with the parent signal, and on `stop`. */
  signal: AbortSignal;
  resetIdleTimeout(): void;
  stop(): void;
}

export function createWatchdog(
  parentSignal: AbortSignal,
  { idleTimeoutMs, totalTimeoutMs }: { idleTimeoutMs: number; totalTimeoutMs: number },
): Watchdog {
  const controller = createChildController(parentSignal);
  const { signal } = controller;
  const stop = (): void => controller.abort();
  const totalTimer = setTimeout(stop, totalTimeoutMs);
  let idleTimer = setTimeout(stop, idleTimeoutMs);

  void waitForAbort(signal).then(() => {
    clearTimeout(totalTimer);
    clearTimeout(idleTimer);
  });

  return {
    signal,
    stop,
    resetIdleTimeout() {
      clearTimeout(idleTimer);
      if (!signal.aborted) idleTimer = setTimeout(stop, idleTimeoutMs);
    },
  };
}
