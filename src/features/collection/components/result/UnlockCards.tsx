import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Badge } from "../../../../components/art/Badge";
import { GOLD } from "../../../../components/art/drawing/palette";
import { TierClock } from "../../../../components/art/TierClock";
import { ScenePanel } from "../../../../components/sceneSurfaces";
import type { Unlocks } from "../../../../core/progress/achievements";
import { findLock } from "../../../../core/progress/rewardAccess";
import type { Reward } from "../../../../models/Reward";
import { spacing } from "../../../../theme/tokens";
import { useRewardAccess } from "../../hooks/useRewardAccess";
import { describeLock, getItemName } from "../../services/rewardTexts";
import { EquipButton } from "../rewards/EquipButton";
import { RewardThumbnail } from "../rewards/RewardThumbnail";
import { EntranceAnimation } from "./EntranceAnimation";
import { UNLOCK_DELAY_MS } from "./timeline";

const ART_SIZE = 64;

interface UnlockCardProps {
  art: ReactNode;
  heading: string;
  name: string;
  note?: string;
  action?: ReactNode;
}

const WrappingPanel = styled(ScenePanel)`
  flex-flow: row wrap;
  align-items: center;
  justify-content: flex-end;
  gap: ${spacing.md}px;
  border: 1px solid ${GOLD.base};
`;

/** The action moves to its own line if it would leave the texts less than their basis. */
const Texts = styled.View`
  flex: 1 1 92px;
`;

function UnlockCard({ art, heading, name, note, action }: UnlockCardProps): ReactNode {
  return (
    <EntranceAnimation delayMs={UNLOCK_DELAY_MS}>
      <WrappingPanel>
        {art}
        <Texts accessible>
          <AppText variant="bodySmall" color="onScene">
            {heading}
          </AppText>
          <AppText variant="titleMedium" color="onScene">
            {name}
          </AppText>
          {note !== undefined && (
            <AppText variant="bodySmall" color="onScene">
              {note}
            </AppText>
          )}
        </Texts>
        {action}
      </WrappingPanel>
    </EntranceAnimation>
  );
}

function RewardCard({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();
  const lock = findLock(reward.id, useRewardAccess());

  return (
    <UnlockCard
      art={<RewardThumbnail reward={reward} />}
      heading={t("morningResult.newReward")}
      name={getItemName(t, reward.id)}
      note={lock ? describeLock(t, lock) : t(`rewards.types.${reward.type}`)}
      action={!lock && <EquipButton reward={reward} size="ringing" />}
    />
  );
}

export function UnlockCards({ rewards, badgeIds, clockTier }: Unlocks): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {rewards.map((reward) => (
        <RewardCard key={reward.id} reward={reward} />
      ))}
      {badgeIds.map((badgeId) => (
        <UnlockCard
          key={badgeId}
          art={<Badge badgeId={badgeId} size={ART_SIZE} />}
          heading={t("morningResult.newBadge")}
          name={t(`badges.${badgeId}`)}
        />
      ))}
      {clockTier && (
        <UnlockCard
          art={<TierClock tier={clockTier} size={ART_SIZE} />}
          heading={t("morningResult.newClock")}
          name={t(`clockTiers.${clockTier}`)}
        />
      )}
    </>
  );
}
