import { atom } from "jotai";

import { defineCollection } from "../core/storage/documents";
import { BUILT_IN_PROFILES, type Profile, profileSchema, WORK_PROFILE } from "../models/Profile";
import { createStoredAtom } from "./storedAtom";

const profileCollection = defineCollection("profiles", profileSchema);

/** The user cannot add a built-in profile, so a damaged one returns with its defaults. */
function restoreBuiltInProfiles(profiles: Profile[]): Profile[] {
  const builtInProfiles = BUILT_IN_PROFILES.map(
    (builtIn) => profiles.find(({ id }) => id === builtIn.id) ?? { ...builtIn, active: false },
  );
  return [...builtInProfiles, ...profiles.filter((profile) => !builtInProfiles.includes(profile))];
}

export const profileListAtom = createStoredAtom({
  key: profileCollection.key,
  defaultValue: BUILT_IN_PROFILES,
  fallbackValue: BUILT_IN_PROFILES,
  parse(data) {
    const { value, invalidRecords } = profileCollection.parse(data);
    return { value: restoreBuiltInProfiles(value), invalidRecords };
  },
});

export const activeProfileAtom = atom((get) => {
  const profiles = get(profileListAtom);
  return profiles.find(({ active }) => active) ?? profiles[0] ?? WORK_PROFILE;
});
