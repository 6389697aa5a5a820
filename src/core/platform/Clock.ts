export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can change it. */
  getNowMs(): number;
  /** Milliseconds since boot, including deep sleep. Comparable only within one boot id. */
  getMonotonicMs(): number;
  /** Changes at every boot, and not when the wall clock changes. */
  getBootId(): string;
  /** The IANA name of the phone's current time zone. */
  getTimeZone(): string;
}
