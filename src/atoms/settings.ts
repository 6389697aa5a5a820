import { atom } from "jotai";

import { defineDocument } from "../core/storage/documents";
import { installationSchema } from "../models/Installation";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "../models/Settings";
import type { Services } from "./Services";
import { createStoredAtom } from "./storedAtom";

/** Lost settings mean neither a new user nor consent to send a call to the server. */
const FALLBACK_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  keepCallsOffline: true,
  onboardingStep: "done",
};

export const userSettingsAtom = createStoredAtom(
  defineDocument("settings", settingsSchema, DEFAULT_SETTINGS, FALLBACK_SETTINGS),
);

export const installationAtom = createStoredAtom(
  defineDocument("installation", installationSchema.nullable(), null),
);

export const isOnboardedAtom = atom((get) => get(userSettingsAtom).onboardingStep === "done");

export function changeSettings(services: Services, changes: Partial<Settings>): Promise<void> {
  return userSettingsAtom.update(services, (settings) => ({ ...settings, ...changes }));
}
