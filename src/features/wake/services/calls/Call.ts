import type { CallSetup } from "../../../../core/wake/Transition";
import type { CallReport } from "../../../../core/wake/WakeEvent";

export interface CallOptions extends Omit<CallSetup, "kind"> {
  /** Aborting ends the call and releases the speaker, the microphone and the socket. */
  signal: AbortSignal;
  getVolume: () => number;
  /** Both callbacks do nothing after `signal` aborts. */
  onReport: (report: CallReport) => void;
  onFailure: (error: unknown) => void;
}

/** A half-duplex conversation. Each method cancels what the previous one started. */
export interface Call {
  /** Plays the turn of the last `turnReady` report, then reports `turnPlayed`. */
  playTurn(): void;
  /** Gives the sleeper the turn. A reply or a timeout leads to the next `turnReady`. */
  listenForReply(): void;
  submitAnswer(text: string): void;
}
