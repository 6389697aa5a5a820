import { useNavigation, useRoute } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { profileListAtom } from "../../../atoms/profiles";
import { AppButton } from "../../../components/AppButton";
import { Deferred } from "../../../components/Deferred";
import { EditorScreen } from "../../../components/EditorScreen";
import { LabelField } from "../../../components/LabelField";
import { Section } from "../../../components/Section";
import { SelectRow } from "../../../components/SelectRow";
import type { StackRoute } from "../../../navigation/types";
import { ProofFields } from "../components/ProofFields";
import { ScheduleFields } from "../components/ScheduleFields";
import { WakeFields } from "../components/WakeFields";
import { useAlarmEditor } from "../hooks/useAlarmEditor";
import { getProfileName } from "../services/alarmTexts";

export function AlarmEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useAtomValue(profileListAtom);
  const { form, submitForm, deleteAlarm } = useAlarmEditor(
    useRoute<StackRoute<"AlarmEditor">>().params,
  );
  const { values, changeValues } = form;

  return (
    <EditorScreen
      title={deleteAlarm ? t("alarms.edit") : t("alarms.add")}
      hasUnsavedChanges={form.hasChanges}
      onSave={submitForm}
      onDelete={deleteAlarm}
    >
      <ScheduleFields form={form} showsCountdown />
      <LabelField value={values.label} onChange={(label) => changeValues({ label })} />
      <Deferred>
        <WakeFields form={form} />
        {!values.quiet && (
          <AppButton
            variant="tonal"
            icon="phone-in-talk-outline"
            label={t("alarmForm.practice")}
            onPress={() =>
              navigation.navigate("PracticeCall", { options: values, isFajr: values.isFajr })
            }
          />
        )}
        <ProofFields form={form} />
        <Section>
          <SelectRow
            icon="tune-variant"
            title={t("profiles.profile")}
            options={profiles.map((profile) => ({
              value: profile.id,
              label: getProfileName(t, profile),
            }))}
            value={values.profileId}
            onChange={(profileId) => changeValues({ profileId })}
          />
        </Section>
      </Deferred>
    </EditorScreen>
  );
}
