/** Calls `onAbort` if `signal` aborts before `promise` settles, and never afterward. */
export async function withAbortHandler<T>(
  promise: Promise<T>,
  signal: AbortSignal,
  onAbort: () => void,
): Promise<T> {
  if (signal.aborted) onAbort();
  signal.addEventListener("abort", onAbort);
  try {
    return await promise;
  } finally {
    signal.removeEventListener("abort", onAbort);
  }
}

/** Settles with `promise`, or resolves as soon as `signal` aborts. */
export function waitUnlessAborted(promise: Promise<void>, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    withAbortHandler(promise, signal, () => resolve()).then(resolve, reject);
  });
}
