export interface RandomSource {
  /** Returns a uniform value in [0, 1). */
  getFloat: () => number;
  createUuid: () => string;
}
