import type { MathChallenge } from "./Challenge";
import { type GetFloat, pickInteger, pickItem } from "./random";
import type { Difficulty } from "./testTypes";

type Range = [min: number, max: number];

interface SumTemplate {
  left: Range;
  operator: MathChallenge["operator"];
  right: Range;
}

// Every answer is from 11 to 99. Recognizers mishear one-syllable numbers, and write
// "one twenty-six" as a time of day.
const SUM_TEMPLATES: Record<Difficulty, SumTemplate[]> = {
  gentle: [
    { left: [8, 19], operator: "+", right: [3, 9] },
    { left: [21, 29], operator: "-", right: [2, 9] },
  ],
  standard: [
    { left: [13, 49], operator: "+", right: [12, 29] },
    { left: [41, 69], operator: "-", right: [12, 19] },
    { left: [4, 9], operator: "*", right: [6, 9] },
  ],
  relentless: [
    { left: [35, 59], operator: "+", right: [24, 39] },
    { left: [81, 99], operator: "-", right: [24, 39] },
    { left: [12, 16], operator: "*", right: [3, 6] },
  ],
};

// Restating "40 and 2" would sound like its answer, so no operand is a multiple of 10.
function pickOperand([min, max]: Range, getFloat: GetFloat): number {
  const operand = pickInteger(min, max, getFloat);
  return operand % 10 === 0 ? operand + 1 : operand;
}

export function generateMathChallenge(difficulty: Difficulty, getFloat: GetFloat): MathChallenge {
  const { left, operator, right } = pickItem(SUM_TEMPLATES[difficulty], getFloat);
  return {
    type: "math",
    leftOperand: pickOperand(left, getFloat),
    operator,
    rightOperand: pickOperand(right, getFloat),
  };
}
