import { computeAnswer, roundDownToTens } from "../arithmetic";
import type { Grade, MathChallenge } from "../Challenge";
import type { Lexicon } from "../parsing/getLexicon";
import { mergeSplitNumbers } from "../parsing/mergeSplitNumbers";
import {
  getTermText,
  isDigitToken,
  markNumberPatterns,
  parseReply,
  type Term,
} from "../parsing/parseReply";
import { readMistranscribedNumber } from "../parsing/readMistranscribedNumber";

const MAX_GUESS_COUNT = 2;
const MIN_COMPOUND_NUMBER = 20;

type NumberTerm = Extract<Term, { kind: "number" }>;

function listNumbers(terms: Term[]): NumberTerm[] {
  return terms.filter((term) => term.kind === "number");
}

/** Removes both operands where they are consecutive numbers, even if one equals the answer. */
function removeRestatedSums(terms: Term[], { leftOperand, rightOperand }: MathChallenge): Term[] {
  const restatedTerms = new Set<Term>();
  const numbers = listNumbers(terms);
  numbers.forEach((number, index) => {
    const nextNumber = numbers[index + 1];
    // In "10-5" the operator is read as the sign of the right operand.
    if (nextNumber && number.value === leftOperand && Math.abs(nextNumber.value) === rightOperand) {
      if (!restatedTerms.has(number)) restatedTerms.add(number).add(nextNumber);
    }
  });
  return terms.map((term) =>
    restatedTerms.has(term) ? { kind: "word", tokens: term.tokens } : term,
  );
}

// Small number words double as articles and pronouns ("43, an easy one"), and occur inside other
// words in scripts without spaces. Beside a much larger number they are not a guess.
function removeIncidentalNumbers(numbers: NumberTerm[], answer: number): NumberTerm[] {
  const hasLargeGuess = numbers.some(({ value }) => value >= MIN_COMPOUND_NUMBER);
  if (answer < MIN_COMPOUND_NUMBER || !hasLargeGuess) return numbers;
  return numbers.filter((number) => number.value >= 10 || isDigitToken(getTermText(number)));
}

function listGuesses(challenge: MathChallenge, utterances: string[], lexicon: Lexicon): number[] {
  const answer = computeAnswer(challenge);
  const operands = [challenge.leftOperand, challenge.rightOperand];
  const spokenTerms = parseReply(utterances, lexicon).filter((term) => term.kind !== "filler");
  const terms = removeRestatedSums(mergeSplitNumbers(spokenTerms, lexicon), challenge);
  const numbers = listNumbers(markNumberPatterns(terms, lexicon.matchNegations, "word")).filter(
    ({ value }) => value === answer || !operands.includes(value),
  );
  return removeIncidentalNumbers(numbers, answer).map(({ value }) => value);
}

export function gradeMath(challenge: MathChallenge, utterances: string[], lexicon: Lexicon): Grade {
  const answer = computeAnswer(challenge);
  const guesses = listGuesses(challenge, utterances, lexicon);
  // A lone "to" or "I" may start a sentence, so it counts only when it is the answer.
  if (readMistranscribedNumber(utterances.at(-1) ?? "", lexicon) === answer) guesses.push(answer);

  const lastGuess = guesses.at(-1);
  if (lastGuess === undefined) return "incomplete";
  if (new Set(guesses).size > MAX_GUESS_COUNT) return "incorrect";
  if (lastGuess === answer) return "correct";
  const isAnswerStart = answer > MIN_COMPOUND_NUMBER && lastGuess === roundDownToTens(answer);
  return isAnswerStart ? "incomplete" : "incorrect";
}
