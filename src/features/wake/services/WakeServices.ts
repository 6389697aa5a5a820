import type { Services } from "../../../atoms/Services";
import type { Morning } from "../../../models/Morning";

interface MorningHistory {
  /** Newest first. */
  listRecentMornings(count: number): Promise<Morning[]>;
  /** Idempotent for each `morning.id`. */
  saveMorning(morning: Morning): Promise<void>;
}

interface LiveCallAccess {
  isAllowed(): boolean;
  getCredentials(): Promise<{ installId: string; entitlementToken: string }>;
  countCall(serverCallCount: number): Promise<void>;
}

/** Other features import React Native, so their operations are passed in. The runner needs none. */
export interface WakeServices extends Services {
  morningHistory: MorningHistory;
  liveCallAccess: LiveCallAccess;
}
