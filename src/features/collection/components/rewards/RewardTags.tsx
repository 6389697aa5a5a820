import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon, type IconName } from "../../../../components/AppIcon";
import { AppText, type ColorName } from "../../../../components/AppText";
import { Row } from "../../../../components/layout";
import type { Reward } from "../../../../models/Reward";
import { spacing } from "../../../../theme/tokens";
import { type RewardTag, useRewardTags } from "../../hooks/useRewardTags";

const TAG_STYLES: Record<RewardTag, { icon: IconName; color: ColorName }> = {
  equipped: { icon: "check-circle", color: "primary" },
  unlocked: { icon: "check", color: "primary" },
  locked: { icon: "lock-outline", color: "onSurfaceVariant" },
  premium: { icon: "crown", color: "tertiary" },
};

const TagList = styled(Row)`
  flex-wrap: wrap;
  flex-shrink: 1;
  column-gap: ${spacing.md}px;
`;

export function RewardTags({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();
  const tags = useRewardTags(reward);

  return (
    <TagList>
      {tags.map((tag) => (
        <Row key={tag} $gap="xs">
          <AppIcon name={TAG_STYLES[tag].icon} size={14} color={TAG_STYLES[tag].color} />
          <AppText variant="labelMedium" color={TAG_STYLES[tag].color}>
            {t(`rewards.${tag}`)}
          </AppText>
        </Row>
      ))}
    </TagList>
  );
}
