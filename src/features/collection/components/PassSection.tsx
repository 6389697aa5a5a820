import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { levelAtom } from "../../../atoms/progress";
import { CenteredColumn, Row } from "../../../components/layout";
import { ListRow } from "../../../components/ListRow";
import { Section } from "../../../components/Section";
import { REWARDS } from "../../../core/progress/rewards";
import { spacing } from "../../../theme/tokens";
import { getItemName } from "../services/rewardTexts";
import { LevelMarker } from "./rewards/LevelMarker";
import { RewardButton } from "./rewards/RewardButton";
import { RewardThumbnail } from "./rewards/RewardThumbnail";

const SHOWN_REWARD_COUNT = 4;

const RewardRow = styled(Row)`
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.xs}px;
`;

/** The rewards of the current level and of the next few. */
export function PassSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const level = useAtomValue(levelAtom);
  const shownRewards = REWARDS.filter((reward) => reward.level < level + SHOWN_REWARD_COUNT).slice(
    -SHOWN_REWARD_COUNT,
  );
  const nextReward = REWARDS.find((reward) => reward.level > level);

  return (
    <Section title={t("collection.pass")}>
      <RewardRow>
        {shownRewards.map((reward) => (
          <RewardButton key={reward.id} reward={reward}>
            <CenteredColumn $gap="sm">
              <RewardThumbnail reward={reward} />
              <LevelMarker level={reward.level} direction="row" />
            </CenteredColumn>
          </RewardButton>
        ))}
      </RewardRow>
      <ListRow
        title={t("collection.allRewards")}
        description={nextReward && t("collection.next", { name: getItemName(t, nextReward.id) })}
        onPress={() => navigation.navigate("StarterPass")}
      />
    </Section>
  );
}
