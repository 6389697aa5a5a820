import type { TestStep } from "@wakeline/common/challenge/advanceTest";

import { closeCall, setCallPhase } from "./callLifecycle";
import { finishSession } from "./finishSession";
import { LISTENING_WINDOW_MS, recordActivity } from "./lease";
import { addCallerText, addSleeperText } from "./transcript";
import { createTransition, type Transition, type WakeContext } from "./Transition";
import type { CallReport } from "./WakeEvent";
import type { CallState, WakeState } from "./WakeState";

const MAX_UNANSWERED_PROMPT_COUNT = 3;
const TONE_DURATION_MS = 10_000;

/** The turn waits for the tone after unanswered prompts, and for a sleeper who is typing. */
function scheduleTurn({ session }: WakeState, call: CallState, context: WakeContext): CallState {
  const { monotonicMs } = context;
  const hasNativeTone = session !== null && session.kind !== "practice";
  if (hasNativeTone && call.unansweredPromptCount >= MAX_UNANSWERED_PROMPT_COUNT) {
    return { ...setCallPhase(call, "tone", context), nextTurnAtMs: monotonicMs + TONE_DURATION_MS };
  }
  if (call.phase === "listening" && call.lastTypedAtMs !== null) {
    return { ...call, nextTurnAtMs: call.lastTypedAtMs + LISTENING_WINDOW_MS };
  }
  return { ...call, nextTurnAtMs: monotonicMs };
}

function recordReply(call: CallState, text: string, context: WakeContext): CallState {
  return {
    ...addSleeperText(call.kind === "live" ? setCallPhase(call, "grading", context) : call, text),
    lastTypedAtMs: null,
    unansweredPromptCount: 0,
  };
}

function recordTestResult(
  state: WakeState,
  { progress, isPassed }: TestStep,
  context: WakeContext,
): WakeState {
  const { session, call } = state;
  if (!session?.test || call === null) return state;

  // The sleeper may have repeated the three words aloud, so the whole transcript is hidden too.
  const isSecretHidden = session.test.progress.isMemorizing && !progress.isMemorizing;
  const nextState = {
    ...state,
    session: { ...session, test: { ...session.test, progress } },
    call: isSecretHidden ? { ...call, transcript: [] } : call,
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
        { type: "countLiveCall" },
      );
    case "turnReady":
      return createTransition({ ...state, call: scheduleTurn(state, call, context) });
    case "callerText":
      return createTransition({ ...state, call: addCallerText(call, report.text) });
    case "turnPlayed": {
      if (session === null) return closeCall(state, context);
      const unansweredPromptCount = call.unansweredPromptCount + 1;
      return createTransition(
        { ...state, call: { ...setCallPhase(call, "listening", context), unansweredPromptCount } },
        { type: "listenForReply" },
      );
    }
    case "playbackAdvanced":
      return createTransition(recordActivity(state, context));
    case "speechLevelHeard": {
      // Snoring is as loud as speech, so a level counts only within the listening window.
      const listeningMs = context.monotonicMs - call.phaseStartMs;
      const isReply = call.phase === "listening" && listeningMs <= LISTENING_WINDOW_MS;
      return createTransition(isReply ? recordActivity(state, context) : state);
    }
    case "partialText":
      return createTransition({
        ...recordActivity(state, context),
        call: { ...call, partialText: report.text },
      });
    case "userText":
      return createTransition({
        ...recordActivity(state, context),
        call: recordReply(call, report.text, context),
      });
    case "testResult":
      return createTransition(recordTestResult(state, report, context));
    case "speechInputUnavailable":
      return createTransition({ ...state, call: { ...call, acceptsSpeech: false } });
    case "disconnected":
      return closeCall({ ...state, mayOpenLiveCall: false }, context);
    case "failed":
      return closeCall({ ...state, session: session && { ...session, mode: "classic" } }, context);
  }
}
