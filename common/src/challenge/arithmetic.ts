import { type CallContent, splitList } from "../locales/CallContent";
import type { MathChallenge } from "./Challenge";

type Operator = MathChallenge["operator"];
type MathExpression = Omit<MathChallenge, "type">;

const OPERATOR_SYMBOLS: Record<Operator, string> = { "+": "+", "-": "−", "*": "×" };
const OPERATOR_WORD_INDEXES: Record<Operator, number> = { "+": 0, "-": 1, "*": 2 };

export function computeAnswer({ leftOperand, operator, rightOperand }: MathExpression): number {
  if (operator === "+") return leftOperand + rightOperand;
  return operator === "-" ? leftOperand - rightOperand : leftOperand * rightOperand;
}

/** Returns the sum for display, such as "7 × 8". */
export function formatExpression({ leftOperand, operator, rightOperand }: MathExpression): string {
  return `${leftOperand} ${OPERATOR_SYMBOLS[operator]} ${rightOperand}`;
}

export function getOperatorWord(operator: Operator, content: CallContent): string {
  return splitList(content.operators)[OPERATOR_WORD_INDEXES[operator]] ?? operator;
}

/** Returns 40 for 43: the part that a speaker may say before pausing. */
export function roundDownToTens(value: number): number {
  return value - (value % 10);
}
