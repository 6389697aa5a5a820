import type { MathChallenge } from "./Challenge";
import { pickSum, type SumTemplate } from "./pickSum";
import { type GetFloat, pickItem } from "./random";
import type { Difficulty } from "./testTypes";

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

export function generateMathChallenge(difficulty: Difficulty, getFloat: GetFloat): MathChallenge {
  return pickSum(pickItem(SUM_TEMPLATES[difficulty], getFloat), getFloat);
}
