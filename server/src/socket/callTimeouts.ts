import {
  CALL_OPEN_TIMEOUT_MS,
  KEEP_ALIVE_INTERVAL_MS,
  MAX_CALL_DURATION_MS,
} from "@wakeline/common/protocol/limits";

export interface CallTimeouts {
  /** From the socket's opening to its `authenticate` message. */
  authenticationMs: number;
  /** Without a frame from the app. */
  idleMs: number;
  /** From a ping to its pong. The ping may be queued behind the audio of a whole turn. */
  pongMs: number;
  /** From the start of listening to the next prompt, when the sleeper says nothing. */
  noInputMs: number;
  callMs: number;
}

export const CALL_TIMEOUTS: CallTimeouts = {
  authenticationMs: CALL_OPEN_TIMEOUT_MS,
  idleMs: 3 * KEEP_ALIVE_INTERVAL_MS,
  pongMs: 10_000,
  // The phone resumes the alarm tone after 8 s of silent listening.
  noInputMs: 7_000,
  callMs: MAX_CALL_DURATION_MS,
};
