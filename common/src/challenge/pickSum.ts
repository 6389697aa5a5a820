import type { MathChallenge } from "./Challenge";
import { type GetFloat, pickInteger } from "./random";

type Range = [min: number, max: number];

export interface SumTemplate {
  left: Range;
  operator: MathChallenge["operator"];
  right: Range;
}

// Restating "40 and 2" would sound like its answer, so no operand is a multiple of 10.
function pickOperand([min, max]: Range, getFloat: GetFloat): number {
  const operand = pickInteger(min, max, getFloat);
  return operand % 10 === 0 ? operand + 1 : operand;
}

export function pickSum({ left, operator, right }: SumTemplate, getFloat: GetFloat): MathChallenge {
  return {
    type: "math",
    leftOperand: pickOperand(left, getFloat),
    operator,
    rightOperand: pickOperand(right, getFloat),
  };
}
