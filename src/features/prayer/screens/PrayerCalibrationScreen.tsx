import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { EditorScreen } from "../../../components/EditorScreen";
import { SectionTitle } from "../../../components/Section";
import { isolateSignedNumbers } from "../../../core/i18n/isolateSignedNumbers";
import { useFormatter } from "../../../hooks/useFormatter";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { PunctuatedNumberField } from "../components/PunctuatedNumberField";
import { useCalibrationForm } from "../hooks/useCalibrationForm";
import { listAdjustedTimeNames } from "../services/listAdjustedTimeNames";
import { formatOffset } from "../services/prayerTexts";

export function PrayerCalibrationScreen({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const form = useCalibrationForm(config);

  return (
    <EditorScreen
      title={t("prayerCalibration.title")}
      hasUnsavedChanges={form.hasChanges}
      onSave={form.submitForm}
    >
      <AppText color="onSurfaceVariant">{t("prayerCalibration.instructions")}</AppText>
      <SectionTitle>{formatDate(form.date, "full")}</SectionTitle>
      {form.fields.map(({ name, text, offsetMin, errorMessage }) => (
        <PunctuatedNumberField
          key={name}
          selectTextOnFocus
          label={t(`prayerNames.${name}`)}
          value={text}
          errorMessage={errorMessage}
          suffix={
            offsetMin === 0
              ? undefined
              : isolateSignedNumbers(formatOffset(t, offsetMin, "minutes"))
          }
          onChangeText={(typedText) => form.changeText(name, typedText)}
        />
      ))}
      {listAdjustedTimeNames(config).length > 0 && (
        <AppButton
          variant="text"
          icon="restore"
          label={t("prayerCalibration.reset")}
          onPress={form.resetOffsets}
        />
      )}
    </EditorScreen>
  );
}
