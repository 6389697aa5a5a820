import { CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { DIFFICULTIES, TEST_TYPES } from "@wakeline/common/challenge/testTypes";
import { z } from "zod";

import { SCENE_IDS } from "./artIds";
import { lastRingSchema } from "./LastRing";
import { labelSchema, localDateSchema, timeOfDaySchema, weekdaysSchema } from "./primitives";
import { QUIET_TONE_IDS } from "./tones";

export const MAX_ALARM_COUNT = 100;

const quietToneSchema = z.object({
  toneId: z.enum(QUIET_TONE_IDS),
  volume: z.number().min(0).max(1),
});

/** How an alarm wakes the sleeper. */
export const wakeOptionsSchema = z.object({
  callerId: z.enum([...CALLER_IDS, "random"]),
  testType: z.enum([...TEST_TYPES, "callerChoice"]),
  difficulty: z.enum(DIFFICULTIES),
  ramp: z.boolean(),
  quiet: z.boolean(),
  quietTones: z.tuple([quietToneSchema, quietToneSchema, quietToneSchema]),
  /** 0 means that the get-up proof is off. */
  proofDelayMin: z.literal([0, 5, 10]),
  proofRequiresWater: z.boolean(),
  backgroundId: z.enum(SCENE_IDS),
});

/** The fields that a profile supplies to a new alarm. */
export const alarmTemplateSchema = wakeOptionsSchema.extend({
  /** Unused while `isFajr` is true. */
  time: timeOfDaySchema,
  /** Empty for a one-time alarm. */
  days: weekdaysSchema,
  isFajr: z.boolean(),
  appliesSuhoorOffset: z.boolean(),
});

export const alarmSchema = alarmTemplateSchema.extend({
  id: z.string().min(1),
  label: labelSchema,
  profileId: z.string().nullable(),
  /** A one-time alarm also counts as off once its date has passed. */
  enabled: z.boolean(),
  /** The date of a one-time alarm, stored when it is switched on. Null for a repeating alarm. */
  date: localDateSchema.nullable(),
  skippedDate: localDateSchema.nullable(),
  lastRing: lastRingSchema.nullable(),
});

export type QuietTone = z.infer<typeof quietToneSchema>;
export type WakeOptions = z.infer<typeof wakeOptionsSchema>;
export type AlarmTemplate = z.infer<typeof alarmTemplateSchema>;
export type Alarm = z.infer<typeof alarmSchema>;

export const DEFAULT_WAKE_OPTIONS: WakeOptions = {
  callerId: "coach",
  testType: "math",
  difficulty: "standard",
  ramp: true,
  quiet: false,
  quietTones: [
    { toneId: "bowl", volume: 0.2 },
    { toneId: "harp", volume: 0.35 },
    { toneId: "marimba", volume: 0.5 },
  ],
  proofDelayMin: 5,
  proofRequiresWater: false,
  backgroundId: "mountainLake",
};

export const FAJR_WAKE_OPTIONS: WakeOptions = {
  ...DEFAULT_WAKE_OPTIONS,
  callerId: "fajrGentle",
  backgroundId: "dawnMosque",
};

export const DEFAULT_ALARM_TEMPLATE: AlarmTemplate = {
  ...DEFAULT_WAKE_OPTIONS,
  time: "07:00",
  days: [],
  isFajr: false,
  appliesSuhoorOffset: true,
};

export function createDefaultAlarm(id: string): Alarm {
  return {
    ...DEFAULT_ALARM_TEMPLATE,
    id,
    label: "",
    profileId: null,
    enabled: true,
    date: null,
    skippedDate: null,
    lastRing: null,
  };
}
