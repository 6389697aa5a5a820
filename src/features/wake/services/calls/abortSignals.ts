/** Returns a controller that also aborts with `parentSignal`. */
export function createChildController(parentSignal: AbortSignal): AbortController {
  const controller = new AbortController();
  const abortChild = (): void => controller.abort();

  parentSignal.addEventListener("abort", abortChild);
  controller.signal.addEventListener("abort", () =>
    parentSignal.removeEventListener("abort", abortChild),
  );
  if (parentSignal.aborted) abortChild();
  return controller;
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener("abort", () => resolve());
  });
}

export interface Watchdog {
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
