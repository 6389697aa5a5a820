import type { Services } from "../../../atoms/Services";
import type { Morning } from "../../../models/Morning";

interface MorningHistory {
  getLastMorning(): Morning | null;
  /** Newest first. */
  listRecentMornings(count: number): Promise<Morning[]>;
  /** Idempotent for each `morning.id`. */
  saveMorning(morning: Morning): Promise<void>;
}

interface LiveCallAccess {
  isAllowed(): boolean;
  getCredentials(signal: AbortSignal): Promise<{ installId: string; entitlement: string }>;
  countCall(): Promise<void>;
}

/** Other features import React Native, so their operations are passed in. The runner needs none. */
export interface WakeServices extends Services {
  morningHistory: MorningHistory;
  liveCallAccess: LiveCallAccess;
}
