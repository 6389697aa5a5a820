/** Returns a uniform value in [0, 1). */
export type GetFloat = () => number;

const SEED_COUNT = 2 ** 32;

/** Returns a uniform integer from `min` to `max`, inclusive. */
export function pickInteger(min: number, max: number, getFloat: GetFloat): number {
  return min + Math.floor(getFloat() * (max - min + 1));
}

export function pickItem<Item>(items: readonly Item[], getFloat: GetFloat): Item {
  const item = items[pickInteger(0, items.length - 1, getFloat)];
  if (item === undefined) throw new RangeError("items must not be empty");
  return item;
}

export function pickSeed(getFloat: GetFloat): number {
  return pickInteger(0, SEED_COUNT - 1, getFloat);
}

/** Mulberry32. It uses only 32-bit integer arithmetic, so Hermes and Node give the same values. */
export function createSeededRandom(seed: number): GetFloat {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / SEED_COUNT;
  };
}
