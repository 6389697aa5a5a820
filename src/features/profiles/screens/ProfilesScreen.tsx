import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { profileListAtom } from "../../../atoms/profiles";
import { AddButton } from "../../../components/AddButton";
import { AppText } from "../../../components/AppText";
import { Screen } from "../../../components/Screen";
import { LIST_CONTENT_STYLE } from "../../../components/ScrollContent";
import { useRecordActions } from "../../../hooks/useRecordActions";
import type { Profile } from "../../../models/Profile";
import { ActivationSheet } from "../components/ActivationSheet";
import { ProfileCard } from "../components/ProfileCard";
import { PROFILE_LIST } from "../services/profileActions";

export function ProfilesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checkCapacity } = useRecordActions(PROFILE_LIST);
  const profiles = useAtomValue(profileListAtom);
  const [profileToActivate, setProfileToActivate] = useState<Profile | null>(null);

  function addProfile(): void {
    if (checkCapacity()) navigation.navigate("ProfileEditor", {});
  }

  return (
    <Screen
      title={t("profiles.title")}
      floatingAction={<AddButton label={t("profiles.add")} onPress={addProfile} />}
    >
      <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
        <AppText color="onSurfaceVariant">{t("profiles.explanation")}</AppText>
        {profiles.map((profile) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            onActivate={() => setProfileToActivate(profile)}
          />
        ))}
      </ScrollView>
      {profileToActivate && (
        <ActivationSheet profile={profileToActivate} onClose={() => setProfileToActivate(null)} />
      )}
    </Screen>
  );
}
