import { atom } from "jotai";

import { defineCollection } from "../core/storage/documents";
import { BUILT_IN_PROFILES, profileSchema, WORK_PROFILE } from "../models/Profile";
import { createStoredAtom } from "./storedAtom";

export const profileListAtom = createStoredAtom({
  ...defineCollection("profiles", profileSchema),
  defaultValue: BUILT_IN_PROFILES,
});

export const activeProfileAtom = atom((get) => {
  const profiles = get(profileListAtom);
  return profiles.find(({ active }) => active) ?? profiles[0] ?? WORK_PROFILE;
});
