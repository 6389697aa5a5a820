import { useTranslation } from "react-i18next";

import { useEditedRecord } from "../../../hooks/useEditedRecord";
import type { EditorAction } from "../../../hooks/useEditorExit";
import { useLengthValidator } from "../../../hooks/useLengthValidator";
import { type TimeForm, useTimeForm } from "../../../hooks/useTimeForm";
import type { AlarmTemplate } from "../../../models/Alarm";
import { createCustomProfile, type Profile } from "../../../models/Profile";
import { MAX_NAME_LENGTH } from "../../../models/Settings";
import { PROFILE_LIST } from "../services/profileActions";

interface ProfileEditor {
  profile: Profile;
  form: TimeForm<AlarmTemplate & { name: string }>;
  submitForm: EditorAction;
  /** Undefined for a new or built-in profile. The profile's alarms stay, and show no profile. */
  deleteProfile: EditorAction | undefined;
}

export function useProfileEditor(profileId: string | undefined): ProfileEditor {
  const { t } = useTranslation();
  const validateNameLength = useLengthValidator(MAX_NAME_LENGTH);
  const {
    initialRecord: profile,
    submitRecord,
    deleteRecord,
  } = useEditedRecord(PROFILE_LIST, profileId, createCustomProfile);
  const form = useTimeForm({ ...profile.template, name: profile.name });
  const { name, ...template } = form.values;
  const isCustom = profile.kind === "custom";

  function validateForm(): string | undefined {
    if (isCustom && name.trim() === "") return t("profiles.nameRequired");
    return validateNameLength(name) ?? (template.isFajr ? undefined : form.timeError);
  }

  return {
    profile,
    form,
    submitForm: () => submitRecord({ ...profile, name: name.trim(), template }, validateForm()),
    deleteProfile: isCustom ? deleteRecord : undefined,
  };
}
