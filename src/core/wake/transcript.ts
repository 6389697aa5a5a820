import type { CallState, TranscriptLine } from "./WakeState";

const MAX_LINE_COUNT = 2;

function appendLine(transcript: TranscriptLine[], line: TranscriptLine): TranscriptLine[] {
  return [...transcript, line].slice(-MAX_LINE_COUNT);
}

/** The texts of one turn form one line, which replaces the line of an unanswered turn. */
export function addCallerText(call: CallState, text: string): CallState {
  const turnCaption = call.hasTurnCaption ? call.transcript.at(-1)?.text : undefined;
  const earlierLines = call.hasTurnCaption
    ? call.transcript.slice(0, -1)
    : call.transcript.slice(-1).filter(({ speaker }) => speaker === "sleeper");

  return {
    ...call,
    hasTurnCaption: true,
    transcript: appendLine(earlierLines, {
      speaker: "caller",
      text: turnCaption === undefined ? text : `${turnCaption} ${text}`,
    }),
  };
}

export function addSleeperText(call: CallState, text: string): CallState {
  return {
    ...call,
    hasTurnCaption: false,
    partialText: "",
    transcript: appendLine(call.transcript, { speaker: "sleeper", text }),
  };
}
