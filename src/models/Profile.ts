import { z } from "zod";

import { alarmTemplateSchema, DEFAULT_ALARM_TEMPLATE, FAJR_WAKE_OPTIONS } from "./Alarm";
import { EVERY_DAY } from "./primitives";
import { MAX_NAME_LENGTH } from "./Settings";

export const MAX_PROFILE_COUNT = 20;

export const profileSchema = z.object({
  id: z.string().min(1),
  kind: z.enum(["work", "weekend", "ramadan", "custom"]),
  /** Empty for a built-in profile, whose name is translated. */
  name: z.string().max(MAX_NAME_LENGTH),
  active: z.boolean(),
  template: alarmTemplateSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const WORK_PROFILE: Profile = {
  id: "work",
  kind: "work",
  name: "",
  active: true,
  template: DEFAULT_ALARM_TEMPLATE,
};

export const BUILT_IN_PROFILES: Profile[] = [
  WORK_PROFILE,
  {
    id: "weekend",
    kind: "weekend",
    name: "",
    active: false,
    template: {
      ...DEFAULT_ALARM_TEMPLATE,
      time: "09:00",
      callerId: "butler",
      testType: "reason",
      difficulty: "gentle",
      proofDelayMin: 0,
    },
  },
  {
    id: "ramadan",
    kind: "ramadan",
    name: "",
    active: false,
    template: {
      ...DEFAULT_ALARM_TEMPLATE,
      ...FAJR_WAKE_OPTIONS,
      days: EVERY_DAY,
      isFajr: true,
    },
  },
];

export function createCustomProfile(id: string): Profile {
  return { id, kind: "custom", name: "", active: false, template: DEFAULT_ALARM_TEMPLATE };
}
