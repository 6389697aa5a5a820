import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { profileListAtom } from "../../../atoms/profiles";
import { snackbarMessageAtom } from "../../../atoms/snackbar";
import { useRunAction } from "../../../hooks/useRunAction";
import { useRunUndoableAction } from "../../../hooks/useRunUndoableAction";
import { useServices } from "../../../hooks/useServices";
import { type AlarmTemplate, DEFAULT_ALARM_TEMPLATE } from "../../../models/Alarm";
import type { Profile } from "../../../models/Profile";
import { MAX_NAME_LENGTH } from "../../../models/Settings";
import { type TemplateForm, useTemplateForm } from "../../alarms";
import { removeProfile, saveProfile } from "../services/profileActions";

interface ProfileEditor {
  profile: Profile;
  form: TemplateForm<AlarmTemplate & { name: string }>;
  submitForm: () => Promise<boolean>;
  /** Undefined for a new or built-in profile. */
  deleteProfile: (() => Promise<boolean>) | undefined;
}

export function useProfileEditor(profileId: string | undefined): ProfileEditor {
  const { t } = useTranslation();
  const { random } = useServices();
  const runAction = useRunAction();
  const runUndoableAction = useRunUndoableAction();
  const showMessage = useSetAtom(snackbarMessageAtom);
  const storedProfile = useAtomValue(profileListAtom).find(({ id }) => id === profileId);
  const [profile] = useState<Profile>(
    () =>
      storedProfile ?? {
        id: random.createUuid(),
        kind: "custom",
        name: "",
        active: false,
        template: DEFAULT_ALARM_TEMPLATE,
      },
  );
  const form = useTemplateForm(() => ({ ...profile.template, name: profile.name }));
  const { name: typedName, ...template } = form.values;
  const name = typedName.trim();

  function findProblem(): string | undefined {
    if (profile.kind === "custom" && name === "") return t("profiles.nameRequired");
    if (name.length > MAX_NAME_LENGTH) return t("common.tooLong", { limit: MAX_NAME_LENGTH });
    return template.isFajr ? undefined : form.timeError;
  }

  async function submitForm(): Promise<boolean> {
    const problem = findProblem();
    if (problem === undefined)
      return runAction((services) => saveProfile(services, { ...profile, name, template }));
    showMessage({ text: problem });
    return false;
  }

  function deleteProfile(): Promise<boolean> {
    return runUndoableAction({
      apply: (services) => removeProfile(services, profile.id),
      undo: (services) => saveProfile(services, profile),
      confirmationText: t("common.deleted"),
    });
  }

  return {
    profile,
    form,
    submitForm,
    deleteProfile: storedProfile?.kind === "custom" ? deleteProfile : undefined,
  };
}
