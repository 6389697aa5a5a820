interface TokenBucket {
  /** Returns false when the bucket holds less than `amount`. */
  takeTokens(amount: number): boolean;
}

/** The bucket starts full. */
export function createTokenBucket(options: {
  capacity: number;
  refillPerSecond: number;
}): TokenBucket {
  let tokenCount = options.capacity;
  let updatedAtMs = performance.now();

  return {
    takeTokens(amount) {
      const nowMs = performance.now();
      const refillCount = ((nowMs - updatedAtMs) / 1_000) * options.refillPerSecond;
      tokenCount = Math.min(options.capacity, tokenCount + refillCount);
      updatedAtMs = nowMs;

      if (tokenCount < amount) return false;
      tokenCount -= amount;
      return true;
    },
  };
}
