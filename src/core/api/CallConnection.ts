import type { EndReason, ServerMessage } from "@wakeline/common/protocol/messages";

import type { RequestFailureCode } from "./postJson";

export type CallCloseEvent = { type: "close" } & (
  | /** Before `open`: the server refused the call or could not be reached. */
    { reason: "refused"; code: RequestFailureCode }
    /** Before `open`: `openTimeoutMs` passed. */
  | { reason: "openTimeout" }
  /** After `open`: the socket closed or sent a malformed frame, or it stalled. */
  | { reason: "dropped" | "stalled" }
  /** After `open`: the server sent `end`. Only `error` means that the AI service failed. */
  | { reason: EndReason }
  | { reason: "aborted" }
);

type ForwardedMessage = Extract<
  ServerMessage,
  { type: "open" | "turnStart" | "callerText" | "turnEnd" | "userText" | "testResult" }
>;

/** `close` is the last event, and occurs exactly once. */
export type CallEvent =
  | ForwardedMessage
  | { type: "callerAudio"; samples: Int16Array; sampleRateHz: number }
  | CallCloseEvent;

/** Each method does nothing before `open` and after `close`. */
export interface CallConnection {
  /** Takes 16 kHz mono samples of any length. They are dropped while the caller has the turn. */
  sendAudio(samples: Int16Array): void;
  /** Interrupts the caller. The server echoes `text` as `userText`. */
  sendTypedAnswer(text: string): void;
  /** Takes the turn from the caller. No further event of that turn occurs, not even `turnEnd`. */
  interruptCaller(): void;
  /** Call it after `turnEnd`, when all of the turn has been played or spoken. */
  reportPlaybackFinished(): void;
}
