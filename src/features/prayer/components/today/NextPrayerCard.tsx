import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Scene } from "../../../../components/art/Scene";
import { Column, SplitRow } from "../../../../components/layout";
import { SceneCard } from "../../../../components/sceneSurfaces";
import { findNextPrayer } from "../../../../core/prayer/upcomingTimes";
import { useFormatter } from "../../../../hooks/useFormatter";
import { spacing } from "../../../../theme/tokens";
import { PrayerTimeText } from "../PrayerTimeText";
import { LocationButton } from "./LocationButton";
import type { TodayProps } from "./TodayProps";

const Container = styled(SceneCard)`
  padding: 0;
`;

const Illustration = styled.View`
  aspect-ratio: 2.15;
  align-items: flex-start;
  padding: 0 ${spacing.sm}px;
`;

const Countdown = styled(SplitRow)`
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.md}px;
`;

export function NextPrayerCard({ config, nowMs }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { name, epochMs, isEstimate } = findNextPrayer(config, nowMs);

  return (
    <Container>
      <Illustration>
        <Scene sceneId="dawnMosque" />
        <LocationButton location={config.location} />
      </Illustration>
      <Countdown accessible role="timer">
        <Column>
          <AppText variant="headlineSmall">{t(`prayerNames.${name}`)}</AppText>
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {t("time.in", { duration: formatDuration(epochMs - nowMs) })}
          </AppText>
        </Column>
        <PrayerTimeText
          variant="displayMedium"
          color="primary"
          epochMs={epochMs}
          timeZone={config.location.timeZone}
          isEstimate={isEstimate}
        />
      </Countdown>
    </Container>
  );
}
