import { selectLineIndex } from "@wakeline/common/callers/selectLineIndex";

const RANDOM_VALUES = [0, 0.25, 0.5, 0.75, 0.999];

function listSelectableIndexes(lineCount: number, previousIndex: number | undefined) {
  const indexes = RANDOM_VALUES.map((randomValue) =>
    selectLineIndex({ lineCount, previousIndex, randomValue }),
  );
  return [...new Set(indexes)].sort();
}

describe("selectLineIndex", () => {
  it("can select any line first", () => {
    expect(listSelectableIndexes(3, undefined)).toEqual([0, 1, 2]);
  });

  it.each([
    [0, [1, 2]],
    [1, [0, 2]],
    [2, [0, 1]],
  ])("selects any line but the previous line %i", (previousIndex, expectedIndexes) => {
    expect(listSelectableIndexes(3, previousIndex)).toEqual(expectedIndexes);
  });

  it("repeats a sole line", () => {
    expect(listSelectableIndexes(1, 0)).toEqual([0]);
  });

  it("rejects a cue without lines", () => {
    expect(() => listSelectableIndexes(0, undefined)).toThrow("lineCount must be at least 1");
  });
});
