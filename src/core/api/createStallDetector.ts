import { STALL_TIMEOUT_MS } from "@wakeline/common/protocol/limits";

const TICK_INTERVAL_MS = 250;

interface StallDetector {
  recordFrame(): void;
  stop(): void;
}

/**
 * Counts ticks instead of elapsed time, so that a blocked JavaScript thread, which delays frames
 * and ticks alike, is not mistaken for a stall.
 */
export function createStallDetector(onStall: () => void): StallDetector {
  let silentMs = 0;
  const intervalId = setInterval(() => {
    silentMs += TICK_INTERVAL_MS;
    if (silentMs >= STALL_TIMEOUT_MS) onStall();
  }, TICK_INTERVAL_MS);

  return {
    recordFrame() {
      silentMs = 0;
    },
    stop: () => clearInterval(intervalId),
  };
}
