const FULL_SCALE_POWER = 32_768 ** 2;

/** Converts the mean square of 16-bit samples to dBFS. Digital silence gives -90 dBFS. */
export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(Math.max(power, 1) / FULL_SCALE_POWER);
}

/** Returns the level at `quantile`, from 0 to 1, or `-Infinity` when `levelsDb` is empty. */
export function getQuantileDb(levelsDb: number[], quantile: number): number {
  const sortedLevelsDb = [...levelsDb].sort((left, right) => left - right);
  return sortedLevelsDb[Math.round(quantile * (levelsDb.length - 1))] ?? -Infinity;
}

export function getMedianDb(levelsDb: number[]): number {
  return getQuantileDb(levelsDb, 0.5);
}

/** Returns the level of the mean power. */
export function getMeanDb(levelsDb: number[]): number {
  const totalPower = levelsDb.reduce((sum, levelDb) => sum + 10 ** (levelDb / 10), 0);
  return 10 * Math.log10(totalPower / levelsDb.length);
}
