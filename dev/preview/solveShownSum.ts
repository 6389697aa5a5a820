import { computeAnswer } from "@wakeline/common/challenge/arithmetic";
import type { FrameLocator, Page } from "playwright-core";

const SUM_PATTERN = /(\d+)\s([+−×])\s(\d+)/;
const OPERATORS_BY_SYMBOL: Record<string, "+" | "-" | "*"> = { "+": "+", "−": "-", "×": "*" };

/** Returns the answer to the sum that a call shows. */
export async function solveShownSum(phone: Page | FrameLocator): Promise<string> {
  const text = await phone.getByText(SUM_PATTERN).innerText();
  const [, left, symbol = "", right] = SUM_PATTERN.exec(text) ?? [];
  const operator = OPERATORS_BY_SYMBOL[symbol];
  if (operator === undefined) throw new Error(`text must contain a sum, received "${text}"`);
  return String(
    computeAnswer({ leftOperand: Number(left), operator, rightOperand: Number(right) }),
  );
}
