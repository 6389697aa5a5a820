import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { profileListAtom } from "../../../atoms/profiles";
import { snackbarMessageAtom } from "../../../atoms/snackbar";
import { AddButton } from "../../../components/AddButton";
import { AppText } from "../../../components/AppText";
import { Screen } from "../../../components/Screen";
import { LIST_CONTENT_STYLE } from "../../../components/ScrollContent";
import { MAX_PROFILE_COUNT, type Profile } from "../../../models/Profile";
import { ActivationSheet } from "../components/ActivationSheet";
import { ProfileCard } from "../components/ProfileCard";

export function ProfilesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMessage = useSetAtom(snackbarMessageAtom);
  const profiles = useAtomValue(profileListAtom);
  const [profileToActivate, setProfileToActivate] = useState<Profile | null>(null);

  function addProfile(): void {
    if (profiles.length < MAX_PROFILE_COUNT) navigation.navigate("ProfileEditor", {});
    else showMessage({ text: t("common.listFull", { limit: MAX_PROFILE_COUNT }) });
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
