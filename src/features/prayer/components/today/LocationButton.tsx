import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { SceneChip } from "../../../../components/sceneSurfaces";
import { Touchable } from "../../../../components/Touchable";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { PrayerLocation } from "../../../../models/PrayerConfig";
import { spacing, touchTarget } from "../../../../theme/tokens";
import { getLocationName } from "../../services/prayerTexts";

const Target = styled(Touchable)`
  justify-content: center;
  max-width: 100%;
  min-height: ${touchTarget.standard}px;
  padding: ${spacing.sm}px 0;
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
      <SceneChip>
        <AppIcon name="map-marker-outline" size={18} color="onScene" />
        <AppText variant="labelLarge" color="onScene" maxFontSizeMultiplier={1.5}>
          {name}
        </AppText>
      </SceneChip>
    </Target>
  );
}
