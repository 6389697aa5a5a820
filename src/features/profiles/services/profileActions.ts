import { profileListAtom } from "../../../atoms/profiles";
import type { Services } from "../../../atoms/Services";
import { MAX_PROFILE_COUNT } from "../../../models/Profile";
import { switchAlarms } from "../../alarms";

export const PROFILE_LIST = { listAtom: profileListAtom, limit: MAX_PROFILE_COUNT };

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
