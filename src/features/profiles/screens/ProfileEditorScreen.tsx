import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditorScreen } from "../../../components/EditorScreen";
import { TextField } from "../../../components/TextField";
import { MAX_NAME_LENGTH } from "../../../models/Settings";
import type { StackRoute } from "../../../navigation/types";
import { getProfileName, ProofFields, ScheduleFields, WakeFields } from "../../alarms";
import { useProfileEditor } from "../hooks/useProfileEditor";

export function ProfileEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { profileId } = useRoute<StackRoute<"ProfileEditor">>().params;
  const { profile, form, submitForm, deleteProfile } = useProfileEditor(profileId);

  return (
    <EditorScreen
      title={profileId === undefined ? t("profiles.add") : getProfileName(t, profile)}
      hasUnsavedChanges={form.hasChanges}
      onSave={submitForm}
      onDelete={deleteProfile}
    >
      {profile.kind === "custom" && (
        <TextField
          label={t("profiles.name")}
          value={form.values.name}
          lengthLimit={MAX_NAME_LENGTH}
          onChangeText={(name) => form.changeValues({ name })}
        />
      )}
      <ScheduleFields form={form} />
      <WakeFields form={form} />
      <ProofFields form={form} />
    </EditorScreen>
  );
}
