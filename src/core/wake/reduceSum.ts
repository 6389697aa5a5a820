import { computeAnswer } from "@wakeline/common/challenge/arithmetic";
import { createSeededRandom } from "@wakeline/common/challenge/random";

import type { MathSkill } from "../../models/MathSkill";
import type { WakeSession } from "../../models/WakeRecord";
import { recordMathResult } from "./adaptiveMath";
import { generateNumberPadSum } from "./createSession";
import { finishSession } from "./finishSession";
import { getNumberPadWaitMs } from "./sessionRules";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import type { WakeState } from "./WakeState";

function replaceFailedSum(session: WakeSession, mathSkill: MathSkill, seed: number): WakeSession {
  const getFloat = createSeededRandom(seed);
  let { sum } = session;
  while (computeAnswer(sum) === computeAnswer(session.sum)) {
    sum = generateNumberPadSum(session, mathSkill, getFloat);
  }
  return { ...session, sum, hasFailedSum: true };
}

/** Grades an answer from the number pad. Only the proof's sums adapt to the sleeper. */
export function reduceSum(state: WakeState, answer: number, context: WakeContext): Transition {
  const { session } = state;
  if (session === null || session.mode === "call" || getNumberPadWaitMs(state) > 0) {
    return createTransition(state);
  }

  const isCorrect = answer === computeAnswer(session.sum);
  const mathSkill = recordMathResult(context.mathSkill, isCorrect);
  const nextState = isCorrect
    ? finishSession(state, "passed", context)
    : { ...state, session: replaceFailedSum(session, mathSkill, context.seed) };
  return session.mode === "proof"
    ? createTransition(nextState, { type: "saveMathSkill", mathSkill })
    : createTransition(nextState);
}
