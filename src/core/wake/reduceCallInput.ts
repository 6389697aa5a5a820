import { closeCall, handOverCall, setCallPhase } from "./callLifecycle";
import { isInputWindowExpired, recordInput } from "./inputWindow";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import { recordKeystroke } from "./turnTiming";
import type { CallInput } from "./WakeEvent";
import type { StateWithCall, WakeState } from "./WakeState";

function submitAnswer(state: StateWithCall, text: string, context: WakeContext): Transition {
  const call = {
    ...setCallPhase(state.call, "grading", context),
    lastTypedAtMs: null,
    ungradedAnswer: text,
    unansweredPromptCount: 0,
  };
  const isSocketOpening = call.kind === "live" && call.openedAtMs === null;
  return isSocketOpening
    ? handOverCall({ ...state, call }, context)
    : createTransition({ ...state, call }, { type: "submitAnswer", text });
}

function interruptCaller(state: StateWithCall, context: WakeContext): Transition {
  const call = { ...state.call, lastTypedAtMs: null };
  const isCallersTurn = call.phase === "speaking" || call.nextTurnAtMs !== null;
  if (!isCallersTurn) return createTransition({ ...state, call });
  return createTransition(
    { ...state, call: setCallPhase(call, "listening", context) },
    { type: "listenForReply" },
  );
}

export function reduceCallInput(
  state: WakeState,
  input: CallInput,
  context: WakeContext,
): Transition {
  const { call, session } = state;
  if (call === null) return createTransition(state);
  if (input.type === "farewellSkipped") {
    return session === null ? closeCall(state, context) : createTransition(state);
  }
  if (session === null) return createTransition(state);

  const nextState = recordInput({ ...state, call }, context);
  if (input.type === "answerSubmitted") return submitAnswer(nextState, input.text, context);
  if (isInputWindowExpired(call, context)) return createTransition(state);
  if (input.type === "microphonePressed") return interruptCaller(nextState, context);
  return createTransition({ ...nextState, call: recordKeystroke(nextState.call, context) });
}
