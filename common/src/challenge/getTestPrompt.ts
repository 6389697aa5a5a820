import { getCallContent } from "../locales/getCallContent";
import { getLocale, type LocaleTag } from "../locales/locales";
import { resolveCallLocale } from "../locales/resolveLocale";
import { fillTemplate } from "../text/fillTemplate";
import { formatExpression, getOperatorWord } from "./arithmetic";
import type { Challenge, MathChallenge } from "./Challenge";
import { getActiveChallenge, type TestProgress } from "./TestProgress";

export interface PromptText {
  displayText: string;
  spokenText: string;
}

export interface TestPrompt {
  /**
   * The three words, to show and speak before `question`. Once this is null they must be hidden
   * everywhere, including earlier transcript lines.
   */
  secret: PromptText | null;
  question: PromptText;
}

const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

function createPlainText(text: string): PromptText {
  return { displayText: text, spokenText: text };
}

function joinWords(words: string[]): string {
  const text = words.join("");
  if (/[\u3040-\u9fff]/.test(text)) return words.join("、");
  return words.join(/[\u0620-\u064a]/.test(text) ? "، " : ", ");
}

function createMathQuestion(challenge: MathChallenge, locale: LocaleTag): PromptText {
  const content = getCallContent(locale);
  const { leftOperand, operator, rightOperand } = challenge;
  const expression = formatExpression(challenge);
  const isolatedExpression = LEFT_TO_RIGHT_ISOLATE + expression + POP_DIRECTIONAL_ISOLATE;
  return {
    displayText: fillTemplate(content.mathPrompt, {
      expression: getLocale(locale).isRtl ? isolatedExpression : expression,
    }),
    spokenText: fillTemplate(content.mathPrompt, {
      expression: `${leftOperand} ${getOperatorWord(operator, content)} ${rightOperand}`,
    }),
  };
}

function createQuestion(challenge: Challenge, locale: LocaleTag): PromptText {
  const content = getCallContent(locale);
  switch (challenge.type) {
    case "math":
      return createMathQuestion(challenge, locale);
    case "repeat":
      return createPlainText(fillTemplate(content.repeatPrompt, challenge));
    case "countback":
      return createPlainText(fillTemplate(content.countbackPrompt, challenge));
    case "reason":
      return createPlainText(content.reasonPrompt);
    case "threeWords":
      return createPlainText(content.recallPrompt);
  }
}

function createSecret(
  { challenge, isMemorizing }: TestProgress,
  locale: LocaleTag,
): PromptText | null {
  if (challenge.type !== "threeWords" || !isMemorizing) return null;
  const words = joinWords(challenge.words);
  return createPlainText(fillTemplate(getCallContent(locale).memorizePrompt, { words }));
}

/** Words the current question, for the screen and for a speech synthesizer. */
export function getTestPrompt(progress: TestProgress, locale: string): TestPrompt {
  const callLocale = resolveCallLocale(locale);
  return {
    secret: createSecret(progress, callLocale),
    question: createQuestion(getActiveChallenge(progress), callLocale),
  };
}
