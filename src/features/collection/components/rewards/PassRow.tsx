import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Fill, Row } from "../../../../components/layout";
import type { Reward } from "../../../../models/Reward";
import { radius, spacing } from "../../../../theme/tokens";
import { getItemName } from "../../services/rewardTexts";
import { LevelMarker } from "./LevelMarker";
import { RewardButton } from "./RewardButton";
import { RewardTags } from "./RewardTags";
import { RewardThumbnail } from "./RewardThumbnail";

const RewardCard = styled(Row)`
  gap: ${spacing.md}px;
  margin: ${spacing.xs}px 0;
  padding: ${spacing.md}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export function PassRow({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row $gap="md">
      <LevelMarker level={reward.level} direction="column" />
      <RewardButton reward={reward}>
        <RewardCard>
          <RewardThumbnail reward={reward} />
          <Fill>
            <AppText variant="titleMedium" maxFontSizeMultiplier={1.3}>
              {getItemName(t, reward.id)}
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
              {t(`rewards.types.${reward.type}`)}
            </AppText>
            <RewardTags reward={reward} />
          </Fill>
        </RewardCard>
      </RewardButton>
    </Row>
  );
}
