import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { EditorScreen } from "../../../components/EditorScreen";
import { CityDataFailure } from "../components/CityDataFailure";
import { PunctuatedNumberField } from "../components/PunctuatedNumberField";
import { RegionFields } from "../components/RegionFields";
import { useCoordinatesForm } from "../hooks/useCoordinatesForm";

const AXES = ["lat", "lng"] as const;

export function PrayerCoordinatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { resolved, ...form } = useCoordinatesForm();

  return (
    <EditorScreen
      title={t("prayerLocation.enterCoordinates")}
      hasUnsavedChanges={form.hasChanges}
      onSave={form.submitForm}
    >
      <AppText color="onSurfaceVariant">{t("prayerLocation.coordinatesHint")}</AppText>
      {AXES.map((axis) => (
        <PunctuatedNumberField
          key={axis}
          label={t(`prayerLocation.${axis}`)}
          value={form.texts[axis]}
          errorMessage={form.getErrorMessage(axis)}
          onChangeText={(text) => form.changeText(axis, text)}
        />
      ))}
      {resolved.data !== null && <RegionFields {...resolved.data} onChange={form.setOverride} />}
      {resolved.hasFailed && <CityDataFailure onRetry={resolved.retry} />}
    </EditorScreen>
  );
}
