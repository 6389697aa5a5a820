import { atom } from "jotai";

import { defineDocument } from "../core/storage/documents";
import { installationSchema } from "../models/Installation";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "../models/Settings";
import type { Services } from "./Services";
import { unreadableKeysAtom } from "./storageStatus";
import { createStoredAtom } from "./storedAtom";

export const userSettingsAtom = createStoredAtom(
  defineDocument("settings", settingsSchema, DEFAULT_SETTINGS),
);

export const installationAtom = createStoredAtom(
  defineDocument("installation", installationSchema.nullable(), null),
);

/** Unreadable settings do not mean a new user, so they lead to Home, which reports the failure. */
export const isOnboardedAtom = atom(
  (get) =>
    get(userSettingsAtom).onboardingStep === "done" ||
    get(unreadableKeysAtom).includes(userSettingsAtom.key),
);

export function changeSettings(services: Services, changes: Partial<Settings>): Promise<void> {
  return userSettingsAtom.update(services, (settings) => ({ ...settings, ...changes }));
}
