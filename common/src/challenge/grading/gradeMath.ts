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

// "One" doubles as an article or pronoun ("that is a hard one"), and small number words occur inside
// other words in scripts without spaces.
function removeIncidentalNumbers(terms: Term[], answer: number): Term[] {
  const isSentence = terms.some((term) => term.kind === "word");
  const hasCompoundGuess =
    answer >= MIN_COMPOUND_NUMBER && terms.some(({ value = 0 }) => value >= MIN_COMPOUND_NUMBER);

  return terms.filter((term, index) => {
    if (term.kind !== "number" || term.value >= 10 || term.value === answer) return true;
    if (isDigitToken(getTermText(term)) || terms[index - 1]?.kind === "correction") return true;
    return !(isSentence && (term.value === 1 || hasCompoundGuess));
  });
}

function listGuesses(
  challenge: MathChallenge,
  utterances: string[],
  lexicon: Lexicon,
): NumberTerm[] {
  const answer = computeAnswer(challenge);
  const operands = [challenge.leftOperand, challenge.rightOperand];
  const resolveNumbers = (terms: Term[]): Term[] =>
    removeRestatedSums(mergeSplitNumbers(terms, lexicon), challenge);

  // A negation ends with its utterance, but a number or a restated sum may continue in the next.
  const statedTerms = utterances.flatMap((utterance) => {
    const terms = parseReply([utterance], lexicon).filter((term) => term.kind !== "filler");
    return markNumberPatterns(resolveNumbers(terms), lexicon.matchNegations, "word");
  });
  const numbers = listNumbers(removeIncidentalNumbers(resolveNumbers(statedTerms), answer));
  return numbers.filter(({ value }) => value === answer || !operands.includes(value));
}

/** True for 40 of 43, and for a word that opens the answer, as the units do in Arabic or German. */
function isAnswerStart(guess: NumberTerm, answer: number, lexicon: Lexicon): boolean {
  if (answer <= MIN_COMPOUND_NUMBER) return false;
  if (guess.value === roundDownToTens(answer)) return true;
  return lexicon.listNumberForms(answer).some((form) => form.startsWith(getTermText(guess)));
}

export function gradeMath(challenge: MathChallenge, utterances: string[], lexicon: Lexicon): Grade {
  const answer = computeAnswer(challenge);
  const guesses = listGuesses(challenge, utterances, lexicon);
  // A lone "to" or "I" may start a sentence, so it counts only when it is the answer.
  if (readMistranscribedNumber(utterances.at(-1) ?? "", lexicon) === answer) {
    guesses.push({ kind: "number", tokens: [], value: answer });
  }

  const lastGuess = guesses.at(-1);
  if (lastGuess === undefined) return "incomplete";
  if (new Set(guesses.map(({ value }) => value)).size > MAX_GUESS_COUNT) return "incorrect";
  if (lastGuess.value === answer) return "correct";
  return isAnswerStart(lastGuess, answer, lexicon) ? "incomplete" : "incorrect";
}
