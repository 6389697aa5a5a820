import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Touchable } from "../../../../components/Touchable";
import type { Reward } from "../../../../models/Reward";
import { useRewardTags } from "../../hooks/useRewardTags";
import { getItemName } from "../../services/rewardTexts";
import { RewardSheet } from "./RewardSheet";

interface RewardButtonProps {
  reward: Reward;
  children: ReactNode;
}

const Target = styled(Touchable)`
  flex: 1;
`;

/** Fills the rest of a row, and opens the preview of `reward`. */
export function RewardButton({ reward, children }: RewardButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = [
    getItemName(t, reward.id),
    t(`rewards.types.${reward.type}`),
    ...useRewardTags(reward).map((tag) => t(`rewards.${tag}`)),
    t("collection.level", { level: reward.level }),
  ].join(", ");

  return (
    <>
      <Target aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Target>
      {isOpen && <RewardSheet reward={reward} onClose={() => setIsOpen(false)} />}
    </>
  );
}
