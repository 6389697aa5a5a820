import { computeAnswer } from "@wakeline/common/challenge/arithmetic";
import type { MathChallenge } from "@wakeline/common/challenge/Challenge";
import { pickSum, type SumTemplate } from "@wakeline/common/challenge/pickSum";
import { type GetFloat, pickItem } from "@wakeline/common/challenge/random";

import { MATH_LEVELS, type MathSkill, MAX_RECENT_RESULT_COUNT } from "../../models/MathSkill";

const LEVEL_UP_PASS_COUNT = 3;
const LEVEL_DOWN_FAIL_COUNT = 2;

// Every answer is positive and has at most three digits. No product has two long factors.
const LEVEL_TEMPLATES: Record<MathSkill["level"], SumTemplate[]> = {
  1: [{ left: [5, 9], operator: "+", right: [5, 9] }],
  2: [
    { left: [12, 29], operator: "+", right: [4, 9] },
    { left: [12, 19], operator: "-", right: [4, 9] },
  ],
  3: [
    { left: [24, 59], operator: "+", right: [6, 9] },
    { left: [21, 65], operator: "-", right: [6, 9] },
    { left: [3, 5], operator: "*", right: [4, 9] },
  ],
  4: [
    { left: [21, 49], operator: "+", right: [12, 19] },
    { left: [35, 59], operator: "-", right: [11, 15] },
    { left: [6, 9], operator: "*", right: [6, 9] },
  ],
  5: [
    { left: [25, 59], operator: "+", right: [25, 39] },
    { left: [51, 85], operator: "-", right: [16, 29] },
    { left: [12, 15], operator: "*", right: [3, 5] },
  ],
  6: [
    { left: [56, 89], operator: "+", right: [45, 69] },
    { left: [71, 95], operator: "-", right: [36, 59] },
    { left: [13, 19], operator: "*", right: [4, 7] },
  ],
  7: [
    { left: [115, 189], operator: "+", right: [26, 59] },
    { left: [111, 165], operator: "-", right: [26, 59] },
    { left: [22, 39], operator: "*", right: [3, 6] },
  ],
  8: [
    { left: [245, 589], operator: "+", right: [56, 89] },
    { left: [211, 455], operator: "-", right: [56, 89] },
    { left: [23, 49], operator: "*", right: [6, 9] },
  ],
  9: [
    { left: [235, 489], operator: "+", right: [125, 289] },
    { left: [321, 655], operator: "-", right: [115, 189] },
    { left: [52, 79], operator: "*", right: [6, 9] },
  ],
  10: [
    { left: [356, 589], operator: "+", right: [256, 389] },
    { left: [611, 955], operator: "-", right: [256, 489] },
    { left: [76, 98], operator: "*", right: [7, 9] },
  ],
};

/** A sum without a carry or borrow in its units digit is much easier than the rest of its level. */
function needsCarry({ leftOperand, operator, rightOperand }: MathChallenge): boolean {
  const unitsResult = computeAnswer({
    leftOperand: leftOperand % 10,
    operator,
    rightOperand: rightOperand % 10,
  });
  return unitsResult < 0 || unitsResult > 9;
}

export function generateAdaptiveSum(level: MathSkill["level"], getFloat: GetFloat): MathChallenge {
  const template = pickItem(LEVEL_TEMPLATES[level], getFloat);
  let sum = pickSum(template, getFloat);
  while (!needsCarry(sum)) sum = pickSum(template, getFloat);
  return sum;
}

export function recordMathResult(skill: MathSkill, isCorrect: boolean): MathSkill {
  const recentResults = [...skill.recentResults, isCorrect].slice(-MAX_RECENT_RESULT_COUNT);
  const runLength = recentResults.length - 1 - recentResults.lastIndexOf(!isCorrect);
  const requiredRunLength = isCorrect ? LEVEL_UP_PASS_COUNT : LEVEL_DOWN_FAIL_COUNT;
  const nextLevel = MATH_LEVELS.find((level) => level === skill.level + (isCorrect ? 1 : -1));

  if (runLength < requiredRunLength || nextLevel === undefined) return { ...skill, recentResults };
  return { level: nextLevel, recentResults: [] };
}
