/**
 * `alarm` and `proof` ring until the sleeper passes a test. `timer` and `event` ring until one
 * tap, and stay silent while an `alarm` or `proof` rings. `reminder` is a quiet notification.
 */
export type ScheduledAlarmKind = "alarm" | "proof" | "timer" | "event" | "reminder";

export interface SoundStage {
  /** The ringing time at which this stage replaces the previous one. */
  startMs: number;
  /** A bundled sound's name, without extension. It plays in a loop. */
  soundName: string;
  /** The gain (0 to 1) rises linearly from `startVolume` to `endVolume` during `rampMs`. */
  startVolume: number;
  endVolume: number;
  rampMs: number;
  /**
   * `quiet` uses the current audio route. `loud` prefers the speaker. Both keep the system alarm
   * volume above a floor. `maximum` is `loud` with the system alarm volume at its maximum.
   */
  loudness: "quiet" | "loud" | "maximum";
  vibration: "none" | "normal" | "strong";
}

/** Follows the phone's time zone. In a DST gap it shifts forward; if repeated, the first counts. */
export interface LocalOccurrence {
  id: string;
  /** YYYY-MM-DDTHH:mm */
  localDateTime: string;
}

export interface InstantOccurrence {
  id: string;
  epochMs: number;
  /** Takes precedence over `epochMs` during boot `bootId`, so a clock change cannot move it. */
  monotonicDeadline?: { bootId: string; monotonicMs: number };
}

/**
 * An occurrence id is unique across all alarms. It fires once, unless the clock is afterward set
 * back to more than a minute before it.
 */
export type Occurrence = LocalOccurrence | InstantOccurrence;

/** Every text that native code shows, already localized. */
export interface ScheduledAlarmTexts {
  title: string;
  body: string;
  openAction: string;
  stopAction: string;
  sumPrompt: string;
  sumIncorrect: string;
  sumSubmit: string;
  sumDelete: string;
  missedTitle: string;
  scheduleExpiry: string;
  ringChannelName: string;
  reminderChannelName: string;
}

export interface ScheduledAlarm {
  id: string;
  kind: ScheduledAlarmKind;
  texts: ScheduledAlarmTexts;
  /** Ordered by `startMs`, from 0. Empty for a reminder. */
  stages: SoundStage[];
  /** In chronological order. Never empty. */
  occurrences: Occurrence[];
  /**
   * Present when the occurrences are exactly this weekly rule, so that iOS can use a repeating
   * schedule. In `days`, 0 is Sunday. Each occurrence id is then `${id}@${localDateTime}`.
   */
  weekly?: { hour: number; minute: number; days: number[] };
}

/**
 * Stores and arms system alarms. Only `syncSchedule` calls `schedule` and `cancel`. Both first
 * fire any stored occurrence that is already due, and neither affects a fired occurrence.
 */
export interface Notifier {
  /** Replaces the alarm with the same id. Scheduling an unchanged alarm changes nothing. */
  schedule(alarm: ScheduledAlarm): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Asks for the notification and exact-alarm permissions. Resolves true if both are granted. */
  requestPermission(): Promise<boolean>;
}
