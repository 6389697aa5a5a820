import type { Unsubscribe } from "./events";
import type { ScheduledAlarmKind } from "./Notifier";

export const LEASE_DURATION_MS = 5_000;

export interface FiredOccurrence {
  id: string;
  scheduledAlarmId: string;
  kind: Exclude<ScheduledAlarmKind, "reminder">;
  title: string;
  dueAtMs: number;
  /** Monotonic time spent ringing, leased or not. Excludes time during which the phone was off. */
  ringingMs: number;
  /** `passed`: solved on the native sum screen. `missed`: first seen 60 min or more late. */
  status: "ringing" | "passed" | "missed";
}

/**
 * Owns the sound of fired occurrences. While any is ringing and no lease is held, native code
 * plays one sound: the current stage of the loudest. A lease covers all ringing occurrences.
 */
export interface Ringer {
  /** A fired occurrence stays listed, across restarts and reboots, until `stopRinging`. */
  listFiredOccurrences(): Promise<FiredOccurrence[]>;
  /** `listener` is called whenever an occurrence is added, is removed or changes its status. */
  addFiredListener(listener: () => void): Unsubscribe;
  /**
   * Pauses the native tone and vibration for `LEASE_DURATION_MS`. Resolves false if refused: the
   * app is not visible, has lost audio focus or, on iOS, is not audible on the speaker. After a
   * refusal on iOS the app's own tone still pauses, and system alerts continue.
   */
  renewLease(occurrenceId: string): Promise<boolean>;
  /** Ends the lease, so that the native tone resumes immediately. */
  releaseLease(): Promise<void>;
  /** Pauses only the native vibration for `LEASE_DURATION_MS`, while the app vibrates instead. */
  renewVibrationLease(): Promise<void>;
  /** Lowers the native tone for `durationMs` (at most 10 s), so that a screen reader is audible. */
  duckTone(durationMs: number): Promise<void>;
  /** Removes the occurrence from the list, whatever its status. Idempotent. */
  stopRinging(occurrenceId: string): Promise<void>;
}
