import { setTimeout as sleep } from "node:timers/promises";

/** Resolves no earlier than `timeMs`, on the clock of `performance.now()`. */
export async function sleepUntil(timeMs: number): Promise<void> {
  // A timer can fire up to a millisecond early.
  while (performance.now() < timeMs) await sleep(Math.ceil(timeMs - performance.now()));
}
