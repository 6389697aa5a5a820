import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Touchable } from "../../../../components/Touchable";
import type { Reward } from "../../../../models/Reward";
import { useRewardTags } from "../../hooks/useRewardTags";
import { getItemName } from "../../services/rewardTexts";
import { RewardSheet } from "./RewardSheet";

interface RewardButtonProps extends Pick<ComponentProps<typeof Touchable>, "children" | "style"> {
  reward: Reward;
}

/** An unstyled button that opens the preview of `reward`. */
export function RewardButton({ reward, ...touchableProps }: RewardButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = [
    getItemName(t, reward.id),
    t(`rewards.types.${reward.type}`),
    t("collection.level", { level: reward.level }),
    ...useRewardTags(reward).map((tag) => t(`rewards.${tag}`)),
  ].join(", ");

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} {...touchableProps} />
      {isOpen && <RewardSheet reward={reward} onClose={() => setIsOpen(false)} />}
    </>
  );
}
