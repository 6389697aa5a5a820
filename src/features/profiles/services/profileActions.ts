import { profileListAtom } from "../../../atoms/profiles";
import type { Services } from "../../../atoms/Services";
import { removeRecord, upsertRecord } from "../../../core/storage/records";
import type { Profile } from "../../../models/Profile";
import { switchAlarms } from "../../alarms";

export interface ActivationOptions {
  switchesOwnAlarmsOn: boolean;
  switchesOtherAlarmsOff: boolean;
}

export async function activateProfile(
  services: Services,
  profileId: string,
  options: ActivationOptions,
): Promise<void> {
  await switchAlarms(services, (alarm) => {
    if (alarm.profileId === profileId) return options.switchesOwnAlarmsOn ? true : undefined;
    return options.switchesOtherAlarmsOff ? false : undefined;
  });
  await profileListAtom.update(services, (profiles) =>
    profiles.map((profile) => ({ ...profile, active: profile.id === profileId })),
  );
}

export function saveProfile(services: Services, profile: Profile): Promise<void> {
  return profileListAtom.update(services, (profiles) => upsertRecord(profiles, profile));
}

/** The profile's alarms stay, and show no profile. */
export function removeProfile(services: Services, profileId: string): Promise<void> {
  return profileListAtom.update(services, (profiles) => removeRecord(profiles, profileId));
}
