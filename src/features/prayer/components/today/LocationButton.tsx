import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Touchable } from "../../../../components/Touchable";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { PrayerLocation } from "../../../../models/PrayerConfig";
import { spacing, touchTarget } from "../../../../theme/tokens";
import { getLocationName } from "../../services/prayerTexts";

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  max-width: 44%;
  min-height: ${touchTarget.standard}px;
  padding: 0 ${spacing.sm}px;
`;

const Name = styled(AppText)`
  flex-shrink: 1;
`;

export function LocationButton({ location }: { location: PrayerLocation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getLocationName(useFormatter(), location);

  return (
    <Target
      aria-label={`${t("prayerLocation.title")}, ${name}`}
      onPress={() => navigation.navigate("PrayerLocation")}
    >
      <AppIcon name="map-marker-outline" size={20} color="primary" />
      <Name variant="labelLarge" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {name}
      </Name>
    </Target>
  );
}
