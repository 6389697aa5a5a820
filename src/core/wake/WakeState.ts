import type { Morning } from "../../models/Morning";
import type { WakeRecord, WakeSession } from "../../models/WakeRecord";

export interface TranscriptLine {
  speaker: "caller" | "sleeper";
  text: string;
}

export interface CallState {
  sessionId: string;
  kind: "live" | "recorded";
  /** `grading` waits for the server. `tone` is the native tone between unanswered prompts. */
  phase: "connecting" | "speaking" | "listening" | "grading" | "tone";
  phaseStartMs: number;
  /** Null unless the call is live and its socket has opened. */
  openedAtMs: number | null;
  /** When a postponed turn plays. */
  nextTurnAtMs: number | null;
  /** The last keystroke of an answer that has not been sent. */
  lastTypedAtMs: number | null;
  /** The first input since a whole turn was played or a complete answer was graded. */
  firstInputAtMs: number | null;
  /** A typed answer that has no result yet. */
  ungradedAnswer: string | null;
  unansweredPromptCount: number;
  acceptsSpeech: boolean;
  transcript: TranscriptLine[];
  /** Whether the last member of `transcript` belongs to the turn that is playing. */
  hasTurnCaption: boolean;
  partialText: string;
}

export interface TapAttempt {
  phase: "calibrating" | "listening" | "cooldown";
  /** The end of the capture, or in `cooldown` the end of the cooldown. */
  endsAtMs: number;
}

export type SessionOutcome = "passed" | "gaveUp";

export interface SessionResult {
  session: WakeSession;
  outcome: SessionOutcome;
  /** Null when the session recorded nothing. */
  morning: Morning | null;
  endedAtMs: number;
}

/** Every time outside `WakeRecord` is on the monotonic clock. */
export interface WakeState extends WakeRecord {
  /** Null until the first event. */
  lastEventAtMs: number | null;
  /** Outlives `session` while the caller says goodbye. */
  call: CallState | null;
  /** False for a resumed session, and after the one live call of a session. */
  mayOpenLiveCall: boolean;
  tapAttempt: TapAttempt | null;
  isMicrophoneAvailable: boolean;
  /** The last playback progress or user input. */
  lastActivityAtMs: number;
  /** Null once the lease is released. */
  leaseRenewedAtMs: number | null;
  result: SessionResult | null;
}

export type StateWithCall = WakeState & { call: CallState };

export function restoreWakeState(record: WakeRecord): WakeState {
  return {
    ...record,
    lastEventAtMs: null,
    call: null,
    mayOpenLiveCall: false,
    tapAttempt: null,
    isMicrophoneAvailable: true,
    lastActivityAtMs: -Infinity,
    leaseRenewedAtMs: null,
    result: null,
  };
}

export function toWakeRecord(state: WakeState): WakeRecord {
  const { session, ringingMs, pendingProofs, unsavedMornings, endedOccurrenceIds } = state;
  return {
    session: session?.kind === "practice" ? null : session,
    ringingMs,
    pendingProofs,
    unsavedMornings,
    endedOccurrenceIds,
  };
}

/** Returns the session in progress, or else the one whose result is shown. */
export function getShownSession({ session, result }: WakeState): WakeSession | null {
  return session ?? result?.session ?? null;
}

export function isCapturing(tapAttempt: TapAttempt | null): boolean {
  return tapAttempt !== null && tapAttempt.phase !== "cooldown";
}
