import { CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { mathChallengeSchema } from "@wakeline/common/challenge/Challenge";
import { testProgressSchema } from "@wakeline/common/challenge/TestProgress";
import { localeTagSchema } from "@wakeline/common/locales/locales";
import { z } from "zod";

import { wakeOptionsSchema } from "./Alarm";
import { clockReadingSchema } from "./ClockReading";
import { morningSchema } from "./Morning";
import { epochMsSchema } from "./primitives";

/** In ascending priority. Only `alarm` creates a Morning, and only `practice` has no occurrence. */
export const SESSION_KINDS = ["practice", "testAlarm", "proof", "alarm"] as const;

const sessionKindSchema = z.enum(SESSION_KINDS);

const callTestSchema = z.object({
  callerId: z.enum(CALLER_IDS),
  locale: localeTagSchema,
  progress: testProgressSchema,
});

const wakeSessionSchema = z.object({
  /** The id of the first occurrence. The Morning shares it, so that no ring is counted twice. */
  id: z.string().min(1),
  kind: sessionKindSchema,
  occurrences: z.array(z.object({ id: z.string(), kind: sessionKindSchema, title: z.string() })),
  alarmId: z.string(),
  startedAt: epochMsSchema,
  /** A snapshot, which a later edit of the alarm does not change. */
  options: wakeOptionsSchema,
  isFajr: z.boolean(),
  /** `call` ends with `test`, `classic` with `sum`, and `proof` with `sum` or the tap detector. */
  mode: z.enum(["call", "classic", "proof"]),
  /** Null unless the session has had a call. */
  test: callTestSchema.nullable(),
  sum: mathChallengeSchema,
  hasFailedSum: z.boolean(),
  live: z.boolean(),
  liveSeconds: z.int().min(0),
});

const pendingProofSchema = z.object({
  /** The id of its occurrence. */
  id: z.string().min(1),
  morning: morningSchema,
  options: wakeOptionsSchema,
  dueAtMs: epochMsSchema,
  /** The clocks when `dueAtMs` was computed. */
  plannedAt: clockReadingSchema,
});

/** The persisted part of the wake state. It is one record, so that one write ends a ring. */
export const wakeRecordSchema = z.object({
  session: wakeSessionSchema.nullable(),
  /** The ringing time of `session`. */
  ringingMs: z.number(),
  pendingProofs: z.array(pendingProofSchema),
  /** Finished mornings that the history has not confirmed yet. */
  unsavedMornings: z.array(morningSchema),
  /** Occurrences of finished sessions that the Ringer may still list. */
  endedOccurrenceIds: z.array(z.string()),
});

export type SessionKind = z.infer<typeof sessionKindSchema>;
export type CallTest = z.infer<typeof callTestSchema>;
export type WakeSession = z.infer<typeof wakeSessionSchema>;
export type PendingProof = z.infer<typeof pendingProofSchema>;
export type WakeRecord = z.infer<typeof wakeRecordSchema>;

export const EMPTY_WAKE_RECORD: WakeRecord = {
  session: null,
  ringingMs: 0,
  pendingProofs: [],
  unsavedMornings: [],
  endedOccurrenceIds: [],
};
