import { closeCall, setCallPhase, startCall } from "./callLifecycle";
import { LISTENING_WINDOW_MS, recordActivity } from "./lease";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import type { CallInput } from "./WakeEvent";
import type { CallState, WakeState } from "./WakeState";

/** A keystroke stops the tone between prompts, and postpones a turn that is waiting. */
function recordKeystroke(call: CallState, context: WakeContext): CallState {
  const typingCall = { ...call, lastTypedAtMs: context.monotonicMs };
  if (call.nextTurnAtMs === null) return typingCall;
  return {
    ...setCallPhase(typingCall, "listening", context),
    nextTurnAtMs: context.monotonicMs + LISTENING_WINDOW_MS,
  };
}

function submitAnswer(
  state: WakeState & { call: CallState },
  text: string,
  context: WakeContext,
): Transition {
  const { call } = state;
  // A socket that is not open cannot grade, so the recorded call takes the answer.
  if (call.kind === "live" && call.openedAtMs === null) {
    const started = startCall(
      { ...state, mayOpenLiveCall: false },
      { kind: "recorded", opening: "greeting" },
      context,
    );
    return createTransition(started.state, ...started.effects, { type: "submitAnswer", text });
  }
  return createTransition(
    { ...state, call: setCallPhase(call, "grading", context) },
    { type: "submitAnswer", text },
  );
}

export function reduceCallInput(
  previousState: WakeState,
  input: CallInput,
  context: WakeContext,
): Transition {
  if (previousState.call === null) return createTransition(previousState);
  if (previousState.session === null) {
    return input.type === "farewellSkipped"
      ? closeCall(previousState, context)
      : createTransition(previousState);
  }

  const call = { ...previousState.call, unansweredPromptCount: 0, lastTypedAtMs: null };
  const state = { ...recordActivity(previousState, context), call };
  switch (input.type) {
    case "answerEdited":
      return createTransition({ ...state, call: recordKeystroke(call, context) });
    case "answerSubmitted":
      return submitAnswer(state, input.text, context);
    case "microphonePressed": {
      const isCallersTurn = call.phase === "speaking" || call.nextTurnAtMs !== null;
      if (!isCallersTurn) return createTransition(state);
      return createTransition(
        { ...state, call: setCallPhase(call, "listening", context) },
        { type: "listenForReply" },
      );
    }
    case "farewellSkipped":
      return createTransition(previousState);
  }
}
