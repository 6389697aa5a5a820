interface LineSelection {
  lineCount: number;
  /** The index last used for the same caller and cue, if any. */
  previousIndex: number | undefined;
  /** A uniform value in [0, 1). */
  randomValue: number;
}

/** Selects uniformly among the lines other than `previousIndex`. Only a sole line repeats. */
export function selectLineIndex({ lineCount, previousIndex, randomValue }: LineSelection): number {
  if (lineCount < 1) throw new RangeError(`lineCount must be at least 1, received ${lineCount}`);
  if (previousIndex === undefined) return Math.floor(randomValue * lineCount);

  const offset = 1 + Math.floor(randomValue * (lineCount - 1));
  return (previousIndex + offset) % lineCount;
}
