import { entitlementSchema } from "@wakeline/common/protocol/entitlement";
import { z } from "zod";

import { defineDocument } from "../core/storage/documents";
import { clockReadingSchema } from "../models/ClockReading";
import { liveQuotaSchema } from "../models/LiveQuota";
import { subscriptionSchema } from "../models/Subscription";
import { createStoredAtom } from "./storedAtom";

export const liveQuotaAtom = createStoredAtom(
  defineDocument("liveQuota", liveQuotaSchema.nullable(), null),
);

export const subscriptionAtom = createStoredAtom(
  defineDocument("subscription", subscriptionSchema.nullable(), null),
);

export const entitlementAtom = createStoredAtom(
  defineDocument("entitlement", entitlementSchema.nullable(), null),
);

/** The latest reading of the clocks, against which a change of the wall clock is detected. */
export const clockCheckpointAtom = createStoredAtom(
  defineDocument("clockCheckpoint", clockReadingSchema.nullable(), null),
);

export const isTrialNoticeDismissedAtom = createStoredAtom(
  defineDocument("trialNoticeDismissed", z.boolean(), false),
);
