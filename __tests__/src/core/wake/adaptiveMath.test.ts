import { computeAnswer } from "@wakeline/common/challenge/arithmetic";
import { mathChallengeSchema } from "@wakeline/common/challenge/Challenge";
import { createSeededRandom } from "@wakeline/common/challenge/random";

import { generateAdaptiveSum, recordMathResult } from "../../../../src/core/wake/adaptiveMath";
import { MATH_LEVELS, type MathSkill } from "../../../../src/models/MathSkill";

function generateSums(level: MathSkill["level"]) {
  const getFloat = createSeededRandom(level);
  return Array.from({ length: 300 }, () => generateAdaptiveSum(level, getFloat));
}

describe("generateAdaptiveSum", () => {
  it.each(MATH_LEVELS)("gives level %i answers that the number pad can enter", (level) => {
    const answers = generateSums(level).map((sum) => computeAnswer(mathChallengeSchema.parse(sum)));

    expect(answers.filter((answer) => answer < 1 || answer > 999)).toEqual([]);
  });

  it("uses larger numbers at each higher level", () => {
    const totals = MATH_LEVELS.map((level) =>
      generateSums(level).reduce((total, sum) => total + computeAnswer(sum), 0),
    );

    expect(totals).toEqual([...totals].sort((left, right) => left - right));
  });
});

describe("recordMathResult", () => {
  it.each<[string, MathSkill["level"], boolean[], number]>([
    ["raises the level after three passes", 3, [true, true, true], 4],
    ["keeps the level when a fail interrupts the passes", 3, [true, true, false, true], 3],
    ["lowers the level after two fails", 3, [false, false], 2],
    ["keeps the level when a pass interrupts the fails", 3, [false, true, false], 3],
    ["restarts the run after a level change", 3, [true, true, true, true, true], 4],
    ["stays at level 10", 10, [true, true, true], 10],
    ["stays at level 1", 1, [false, false], 1],
  ])("%s", (_title, level, results, expectedLevel) => {
    expect(results.reduce(recordMathResult, { level, recentResults: [] }).level).toBe(
      expectedLevel,
    );
  });

  it("keeps ten results at most", () => {
    const skill = recordMathResult({ level: 10, recentResults: Array(10).fill(true) }, true);

    expect(skill.recentResults).toHaveLength(10);
  });
});
