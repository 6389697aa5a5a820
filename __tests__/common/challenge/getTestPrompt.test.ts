import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";
import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";
import type { TestProgress } from "@wakeline/common/challenge/TestProgress";

const PROGRESS: TestProgress = {
  challenge: { type: "threeWords", words: ["river", "lemon", "table"] },
  difficulty: "standard",
  seed: 1,
  utterances: [],
  interimSum: { type: "math", leftOperand: 6, operator: "*", rightOperand: 9 },
  isMemorizing: true,
  failedRecallCount: 0,
};

it("displays an operator as a symbol and speaks it as a word", () => {
  expect(getTestPrompt(PROGRESS, "en").question).toEqual({
    displayText: "What is 6 × 9?",
    spokenText: "What is 6 times 9?",
  });
});

it("keeps a sum left to right in a right-to-left language", () => {
  expect(getTestPrompt(PROGRESS, "ar").question.displayText).toContain("\u20666 × 9\u2069");
});

it("gives the three words as a secret", () => {
  expect(getTestPrompt(PROGRESS, "en").secret?.displayText).toBe(
    "Remember these three words: river, lemon, table",
  );
});

it.each(["54", "55"])("hides the three words after the attempt %j at the sum", (utterance) => {
  const { progress } = submitUtterance(PROGRESS, utterance, "en");

  expect(JSON.stringify(getTestPrompt(progress, "en"))).not.toContain("lemon");
});
