import { MAX_FIRST_NAME_LENGTH } from "@wakeline/common/protocol/limits";
import { z } from "zod";

/** The server refuses a call with a longer first name. */
export const MAX_NAME_LENGTH = MAX_FIRST_NAME_LENGTH;

export const THEME_IDS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export const settingsSchema = z.object({
  /** Empty when the user gave no name. */
  firstName: z.string().max(MAX_NAME_LENGTH),
  /** Null follows the phone's language. */
  locale: z.string().nullable(),
  /** Null follows the interface language. */
  callLocale: z.string().nullable(),
  digits: z.enum(["locale", "native", "western"]),
  timeFormat: z.enum(["system", "12h", "24h"]),
  themeId: z.literal(THEME_IDS),
  /** Null follows the system. */
  darkMode: z.boolean().nullable(),
  keepCallsOffline: z.boolean(),
  /** Strong vibration with a slow screen pulse during a ring. */
  strongAlerts: z.boolean(),
  onboardingStep: z.enum([
    "welcome",
    "appearance",
    "privacy",
    "alarmPermission",
    "microphonePermission",
    "done",
  ]),
});

export type ThemeId = (typeof THEME_IDS)[number];
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  firstName: "",
  locale: null,
  callLocale: null,
  digits: "locale",
  timeFormat: "system",
  themeId: 1,
  darkMode: null,
  keepCallsOffline: false,
  strongAlerts: false,
  onboardingStep: "welcome",
};
