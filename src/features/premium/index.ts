import {
  clockCheckpointAtom,
  entitlementAtom,
  isTrialNoticeDismissedAtom,
  liveQuotaAtom,
  subscriptionAtom,
} from "../../atoms/premium";
import type { Feature } from "../Feature";
import { PremiumScreen } from "./screens/PremiumScreen";
import { recordClockCheckpoint } from "./services/recordClockCheckpoint";
import { startPremium } from "./services/startPremium";

export { AccessRow } from "./components/AccessRow";
export { TrialStatus } from "./components/TrialStatus";
export { useAccess } from "./hooks/useAccess";
export { getCallCredentials, isLiveCallAllowed, recordLiveCall } from "./services/liveCalls";

export const premiumFeature: Feature = {
  stackScreens: { Premium: PremiumScreen },
  storedAtoms: [
    clockCheckpointAtom,
    entitlementAtom,
    isTrialNoticeDismissedAtom,
    liveQuotaAtom,
    subscriptionAtom,
  ],
  refresh: recordClockCheckpoint,
  start: startPremium,
};
