import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { alarmListAtom } from "../../../atoms/alarms";
import { AppButton } from "../../../components/AppButton";
import { Sheet, SheetContent } from "../../../components/Sheet";
import { ToggleRow } from "../../../components/ToggleRow";
import { useRunAction } from "../../../hooks/useRunAction";
import type { Profile } from "../../../models/Profile";
import { getProfileName } from "../../alarms";
import { activateProfile } from "../services/profileActions";

export function ActivationSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const alarms = useAtomValue(alarmListAtom);
  const ownCount = alarms.filter(({ profileId }) => profileId === profile.id).length;
  // For a profile without alarms both start off, so that activating it never leaves none on.
  const [switchesOwnAlarmsOn, setSwitchesOwnAlarmsOn] = useState(ownCount > 0);
  const [switchesOtherAlarmsOff, setSwitchesOtherAlarmsOff] = useState(ownCount > 0);

  function handleActivate(): void {
    onClose();
    void runAction((services) =>
      activateProfile(services, profile.id, { switchesOwnAlarmsOn, switchesOtherAlarmsOff }),
    );
  }

  return (
    <Sheet title={getProfileName(t, profile)} onClose={onClose}>
      <ToggleRow
        title={t("profiles.switchOn")}
        description={t("profiles.alarmCount", { value: ownCount })}
        value={switchesOwnAlarmsOn}
        onChange={setSwitchesOwnAlarmsOn}
      />
      <ToggleRow
        title={t("profiles.switchOff")}
        description={t("profiles.alarmCount", { value: alarms.length - ownCount })}
        value={switchesOtherAlarmsOff}
        onChange={setSwitchesOtherAlarmsOff}
      />
      <SheetContent>
        <AppButton label={t("profiles.confirmActivation")} onPress={handleActivate} />
      </SheetContent>
    </Sheet>
  );
}
