import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../../components/ListRow";
import { SearchableSelectRow } from "../../../../components/SearchableSelectRow";
import { Section } from "../../../../components/Section";
import { SelectRow } from "../../../../components/SelectRow";
import { isolateSignedNumbers } from "../../../../core/i18n/isolateSignedNumbers";
import { PRAYER_METHODS } from "../../../../core/prayer/prayerMethods";
import { changePrayerMethod } from "../../../../core/prayer/updatePrayerConfig";
import { useFormatter } from "../../../../hooks/useFormatter";
import {
  ASR_SCHOOLS,
  HIGH_LATITUDE_RULE_IDS,
  PRAYER_METHOD_IDS,
  type PrayerConfig,
} from "../../../../models/PrayerConfig";
import { usePrayerConfigActions } from "../../hooks/usePrayerConfigActions";
import { describeMethod, describeMosqueOffsets, getLocationName } from "../../services/prayerTexts";

export function CalculationSection({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { saveConfig } = usePrayerConfigActions();

  return (
    <Section>
      <ListRow
        icon="map-marker-outline"
        title={t("prayerLocation.title")}
        description={getLocationName(formatter, config.location)}
        onPress={() => navigation.navigate("PrayerLocation")}
      />
      <SearchableSelectRow
        icon="sun-compass"
        title={t("prayerSettings.method")}
        options={PRAYER_METHOD_IDS.map((id) => ({
          value: id,
          label: PRAYER_METHODS[id].name,
          description: isolateSignedNumbers(describeMethod(t, formatter, id)),
        }))}
        value={config.method}
        onChange={(method) => saveConfig(changePrayerMethod(config, method))}
      />
      <SelectRow
        icon="sun-angle-outline"
        title={t("prayerSettings.asrSchool")}
        options={ASR_SCHOOLS.map((id) => ({
          value: id,
          label: t(`prayerSettings.asrSchools.${id}`),
          description:
            id === "standard" ? t("prayerSettings.asrSchools.standardDescription") : undefined,
        }))}
        value={config.asrSchool}
        onChange={(asrSchool) => saveConfig({ ...config, asrSchool })}
      />
      <SelectRow
        icon="latitude"
        title={t("prayerSettings.highLatitudeRule")}
        options={HIGH_LATITUDE_RULE_IDS.map((id) => ({
          value: id,
          label: t(`prayerSettings.highLatitudeRules.${id}`),
        }))}
        value={config.highLatitudeRule}
        onChange={(highLatitudeRule) => saveConfig({ ...config, highLatitudeRule })}
      />
      <ListRow
        icon="mosque-outline"
        title={t("prayerCalibration.title")}
        description={describeMosqueOffsets(t, config)}
        onPress={() => navigation.navigate("PrayerCalibration")}
      />
    </Section>
  );
}
