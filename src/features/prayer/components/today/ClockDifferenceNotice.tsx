import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { timeZoneAtom } from "../../../../atoms/system";
import { Notice } from "../../../../components/Notice";
import { getClockDifferenceMin } from "../../../../core/prayer/locationTimeZone";
import { MINUTE_MS } from "../../../../core/time/units";
import { useFormatter } from "../../../../hooks/useFormatter";
import { getLocationName } from "../../services/prayerTexts";
import type { TodayProps } from "./TodayProps";

export function ClockDifferenceNotice({ config, nowMs }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const differenceMin = getClockDifferenceMin(config.location, useAtomValue(timeZoneAtom), nowMs);
  if (differenceMin === 0) return null;

  return (
    <Notice
      severity="info"
      icon="web-clock"
      message={t("prayer.clockDifference", {
        location: getLocationName(formatter, config.location),
        duration: formatter.formatDuration(Math.abs(differenceMin) * MINUTE_MS),
      })}
      actions={[
        { label: t("prayerLocation.change"), onPress: () => navigation.navigate("PrayerLocation") },
      ]}
    />
  );
}
