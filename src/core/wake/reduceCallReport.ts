import { closeCall, handOverCall, setCallPhase } from "./callLifecycle";
import { finishSession, recordLiveSeconds } from "./finishSession";
import { recordInput } from "./inputWindow";
import { LISTENING_WINDOW_MS, recordActivity } from "./lease";
import { addCallerText, addSleeperText } from "./transcript";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import { scheduleTurn } from "./turnTiming";
import type { CallReport } from "./WakeEvent";
import type { CallState, StateWithCall, WakeState } from "./WakeState";

/** The server ends a reply after a longer pause. */
const MAX_REPLY_PAUSE_MS = 1_200;

function startListening(state: StateWithCall, context: WakeContext): Transition {
  const call = {
    ...setCallPhase(state.call, "listening", context),
    firstInputAtMs: null,
    unansweredPromptCount: state.call.unansweredPromptCount + 1,
  };
  // The duration is stored after each turn, because a killed app never closes its call.
  return createTransition(recordLiveSeconds({ ...state, call }, context), {
    type: "listenForReply",
  });
}

/** Snoring is as loud as speech, so after the listening window only a continuing reply counts. */
function recordSpeechLevel(state: StateWithCall, context: WakeContext): WakeState {
  const { call, lastActivityAtMs } = state;
  const isReply =
    context.monotonicMs - call.phaseStartMs <= LISTENING_WINDOW_MS ||
    context.monotonicMs - lastActivityAtMs <= MAX_REPLY_PAUSE_MS;
  return call.phase === "listening" && isReply ? recordInput(state, context) : state;
}

function recordReply(call: CallState, text: string, context: WakeContext): CallState {
  return {
    ...addSleeperText(call.kind === "live" ? setCallPhase(call, "grading", context) : call, text),
    lastTypedAtMs: null,
    unansweredPromptCount: 0,
  };
}

function recordTestResult(
  state: StateWithCall,
  { grade, progress, isPassed }: Extract<CallReport, { type: "testResult" }>,
  context: WakeContext,
): WakeState {
  const { session, call } = state;
  if (!session?.test) return state;

  // The sleeper may have repeated the three words aloud, so the whole transcript is hidden too.
  const isSecretHidden = session.test.progress.isMemorizing && !progress.isMemorizing;
  const nextState = {
    ...state,
    session: { ...session, test: { ...session.test, progress } },
    call: {
      ...call,
      firstInputAtMs: grade === "incomplete" ? call.firstInputAtMs : null,
      ungradedAnswer: null,
      transcript: isSecretHidden ? [] : call.transcript,
    },
  };
  return isPassed ? finishSession(nextState, "passed", context) : nextState;
}

export function reduceCallReport(
  state: WakeState,
  report: CallReport,
  context: WakeContext,
): Transition {
  const { call, session } = state;
  if (call === null) return createTransition(state);

  switch (report.type) {
    case "socketOpened":
      return createTransition(
        {
          ...state,
          call: { ...call, openedAtMs: context.monotonicMs },
          session: session && { ...session, live: true },
          mayOpenLiveCall: false,
        },
        { type: "countLiveCall", serverCallCount: report.serverCallCount },
      );
    case "turnReady":
      return createTransition({ ...state, call: scheduleTurn(call, context) });
    case "callerText":
      return createTransition({ ...state, call: addCallerText(call, report.text) });
    case "turnPlayed":
      return session ? startListening({ ...state, call }, context) : closeCall(state, context);
    case "playbackAdvanced":
      return createTransition(recordActivity(state, context));
    case "speechLevelHeard":
      return createTransition(recordSpeechLevel({ ...state, call }, context));
    case "partialText":
      return createTransition(
        recordInput({ ...state, call: { ...call, partialText: report.text } }, context),
      );
    case "userText":
      return createTransition(
        recordInput({ ...state, call: recordReply(call, report.text, context) }, context),
      );
    case "testResult":
      return createTransition(recordTestResult({ ...state, call }, report, context));
    case "speechInputUnavailable":
      return createTransition({ ...state, call: { ...call, acceptsSpeech: false } });
    case "disconnected":
      return handOverCall(state, context);
    case "failed":
      return closeCall({ ...state, session: session && { ...session, mode: "classic" } }, context);
  }
}
