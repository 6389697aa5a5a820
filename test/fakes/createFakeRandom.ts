const MODULUS = 2_147_483_647;

/** A seeded Park-Miller generator, with sequential UUIDs. */
export function createFakeRandom(seed = 20_270_108) {
  let state = seed;
  let uuidCount = 0;

  return {
    getFloat() {
      state = (state * 48_271) % MODULUS;
      return state / MODULUS;
    },
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, "0")}`,
  };
}
