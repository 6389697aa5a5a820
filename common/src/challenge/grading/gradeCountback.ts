import { roundDownToTens } from "../arithmetic";
import { COUNTBACK_STEP_COUNT, type CountbackChallenge, type Grade } from "../Challenge";
import type { Lexicon } from "../parsing/getLexicon";
import { listNumberReadings, type ReplyPosition } from "../parsing/listNumberReadings";
import { getTermText, isDigitToken, parseReply } from "../parsing/parseReply";

/** How far one reading of the reply has counted. */
interface CountState {
  stepCount: number;
  /** The tens of the next value, if they were just spoken without their units; otherwise 0. */
  pendingTens: number;
}

/** Returns the states that `value` can lead to. None means that it is a wrong step. */
function listNextStates(
  { stepCount, pendingTens }: CountState,
  value: number,
  { start, step }: CountbackChallenge,
): CountState[] {
  const expectedValue = start - (stepCount + 1) * step;
  if (value === expectedValue || pendingTens + value === expectedValue) {
    return [{ stepCount: stepCount + 1, pendingTens: 0 }];
  }

  const states: CountState[] = [];
  if (value === roundDownToTens(expectedValue)) states.push({ stepCount, pendingTens: value });
  // The sleeper may go back to any value already reached, including the start, and count on.
  const earlierStepCount = (start - value) / step;
  if (Number.isInteger(earlierStepCount) && value > expectedValue && value <= start) {
    states.push({ stepCount: earlierStepCount, pendingTens: 0 });
  }
  return states;
}

/** True for the "one" of "the next one", which before "sixty four" is parsed as part of 164. */
function isPronoun({ term, isTermStart, readings }: ReplyPosition): boolean {
  const { value = 0 } = term;
  if (!isTermStart || isDigitToken(getTermText(term))) return false;
  return value === 1 || (value > 100 && readings[0]?.value === 1);
}

/** True for other words, a retracted number ("52, no, 51") and the step itself ("minus 7"). */
function isSkippable(position: ReplyPosition, step: number): boolean {
  const { term, nextTerm } = position;
  if (term.kind !== "number" || isPronoun(position)) return true;
  return nextTerm?.kind === "correction" || term.value === step;
}

/** Follows every reading of the reply at once, and passes when any of them counts correctly. */
export function gradeCountback(
  challenge: CountbackChallenge,
  utterances: string[],
  lexicon: Lexicon,
): Grade {
  const terms = parseReply(utterances, lexicon).filter((term) => term.kind !== "filler");
  const positions = listNumberReadings(terms, lexicon);
  const statesByIndex: CountState[][] = [[{ stepCount: 0, pendingTens: 0 }]];

  function addState(index: number, state: CountState): void {
    const states = (statesByIndex[index] ??= []);
    const isDuplicate = states.some(
      (other) => other.stepCount === state.stepCount && other.pendingTens === state.pendingTens,
    );
    if (!isDuplicate) states.push(state);
  }

  for (const [index, position] of positions.entries()) {
    for (const state of statesByIndex[index] ?? []) {
      if (isSkippable(position, challenge.step)) addState(index + 1, state);
      for (const { value, endIndex, isWhole } of position.readings) {
        for (const nextState of listNextStates(state, value, challenge)) {
          if (nextState.stepCount >= COUNTBACK_STEP_COUNT && isWhole) return "correct";
          addState(endIndex, nextState);
        }
      }
    }
  }
  return statesByIndex[positions.length] ? "incomplete" : "incorrect";
}
