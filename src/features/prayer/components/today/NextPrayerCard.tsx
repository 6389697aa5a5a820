import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { Scene } from "../../../../components/art/Scene";
import { Card, Column, Row } from "../../../../components/layout";
import { findNextPrayer } from "../../../../core/prayer/upcomingTimes";
import { useFormatter } from "../../../../hooks/useFormatter";
import { spacing } from "../../../../theme/tokens";
import { getLocationName } from "../../services/prayerTexts";
import { PrayerTimeText } from "../PrayerTimeText";
import type { TodayProps } from "./TodayProps";

/** The part of the scene that no text covers. */
const LANDMARK_HEIGHT = 104;

const SceneCard = styled(Card)`
  gap: ${LANDMARK_HEIGHT}px;
  padding: 0;
  overflow: hidden;
`;

const LocationRow = styled(Row)`
  margin: ${spacing.sm}px ${spacing.sm}px 0;
`;

const CountdownPanel = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  padding: ${spacing.xs}px ${spacing.lg}px ${spacing.sm}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
`;

export function NextPrayerCard({ config, nowMs }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { name, epochMs, isEstimate } = findNextPrayer(config, nowMs);
  const locationName = getLocationName(formatter, config.location);

  return (
    <SceneCard>
      <Scene sceneId="dawnMosque" />
      <LocationRow>
        <AppButton
          variant="scene"
          icon="map-marker-outline"
          label={locationName}
          accessibilityLabel={`${t("prayerLocation.title")}, ${locationName}`}
          onPress={() => navigation.navigate("PrayerLocation")}
        />
      </LocationRow>
      <CountdownPanel accessible role="timer">
        <Column>
          <AppText variant="headlineSmall" color="onScene">
            {t(`prayerNames.${name}`)}
          </AppText>
          <AppText color="onScene">
            {t("time.in", { duration: formatter.formatDuration(epochMs - nowMs) })}
          </AppText>
        </Column>
        <PrayerTimeText
          variant="displaySmall"
          color="onScene"
          epochMs={epochMs}
          timeZone={config.location.timeZone}
          isEstimate={isEstimate}
        />
      </CountdownPanel>
    </SceneCard>
  );
}
