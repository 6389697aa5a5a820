import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Scene } from "../../../../components/art/Scene";
import { Card, Column, Row } from "../../../../components/layout";
import { findNextPrayer } from "../../../../core/prayer/upcomingTimes";
import { useFormatter } from "../../../../hooks/useFormatter";
import { spacing } from "../../../../theme/tokens";
import { PrayerTimeText } from "../PrayerTimeText";
import type { TodayProps } from "./TodayProps";

const SceneCard = styled(Card)`
  padding: 0;
  overflow: hidden;
`;

const Illustration = styled.View`
  aspect-ratio: 2.15;
`;

const Countdown = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.md}px;
`;

export function NextPrayerCard({ config, nowMs }: TodayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { name, epochMs, isEstimate } = findNextPrayer(config, nowMs);

  return (
    <SceneCard>
      <Illustration>
        <Scene sceneId="dawnMosque" />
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
    </SceneCard>
  );
}
