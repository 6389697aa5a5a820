import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { progressAtom } from "../../../../atoms/progress";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { AnimatedBackground } from "../../../../components/art/AnimatedBackground";
import { TEAL } from "../../../../components/art/drawing/palette";
import { Piece } from "../../../../components/art/Piece";
import { Scene } from "../../../../components/art/Scene";
import { SplitRow } from "../../../../components/layout";
import { Notice } from "../../../../components/Notice";
import { Sheet, SheetContent } from "../../../../components/Sheet";
import { countStarsToLevel } from "../../../../core/progress/levels";
import { DEFAULT_SCENE_ID, findLock } from "../../../../core/progress/rewardAccess";
import { useIsScreenVisible } from "../../../../hooks/useIsScreenVisible";
import type { Reward } from "../../../../models/Reward";
import { radius } from "../../../../theme/tokens";
import { useRewardAccess } from "../../hooks/useRewardAccess";
import { describeLock, getItemName } from "../../services/rewardTexts";
import { LevelCard } from "../LevelCard";
import { EquipButton } from "./EquipButton";
import { RewardTags } from "./RewardTags";

interface RewardSheetProps {
  reward: Reward;
  onClose: () => void;
}

const PreviewArea = styled.View`
  height: 280px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radius.lg}px;
  background-color: ${TEAL.deep};
`;

function RewardPreview({ reward }: { reward: Reward }): ReactNode {
  const isVisible = useIsScreenVisible();

  switch (reward.type) {
    case "title":
      return <LevelCard previewTitleId={reward.id} />;
    case "frame":
      return <LevelCard previewFrameId={reward.id} />;
    case "piece":
      return (
        <PreviewArea>
          <Piece pieceId={reward.id} size={220} />
        </PreviewArea>
      );
    case "scene":
      return (
        <PreviewArea>
          <Scene sceneId={reward.id} />
        </PreviewArea>
      );
    case "background":
      return (
        <PreviewArea>
          <Scene sceneId={DEFAULT_SCENE_ID} />
          <AnimatedBackground backgroundId={reward.id} isPlaying={isVisible} />
        </PreviewArea>
      );
  }
}

function RewardAction({ reward, onClose }: RewardSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { xp } = useAtomValue(progressAtom);
  const lock = findLock(reward.id, useRewardAccess());

  function openPremium(): void {
    onClose();
    navigation.navigate("Premium");
  }

  if (lock === null) return <EquipButton reward={reward} onPress={onClose} />;
  if (lock.reason === "premium")
    return <AppButton variant="tonal" label={t("rewards.seePremium")} onPress={openPremium} />;

  const remainingText = t("rewards.starsToGo", { value: countStarsToLevel(xp, reward.level) });
  return (
    <Notice
      severity="info"
      icon="lock-outline"
      message={`${describeLock(t, lock)}\n${remainingText}`}
    />
  );
}

/** Previews a reward, locked or not. */
export function RewardSheet({ reward, onClose }: RewardSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={getItemName(t, reward.id)} onClose={onClose}>
      <SheetContent>
        <RewardPreview reward={reward} />
        <SplitRow>
          <AppText variant="bodyLarge">{t(`rewards.types.${reward.type}`)}</AppText>
          <RewardTags reward={reward} />
        </SplitRow>
        <RewardAction reward={reward} onClose={onClose} />
      </SheetContent>
    </Sheet>
  );
}
