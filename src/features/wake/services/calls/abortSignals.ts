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
