import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { clockTierAtom, progressAtom } from "../../../atoms/progress";
import { AppText } from "../../../components/AppText";
import { Cabinet } from "../../../components/art/Cabinet";
import { TierClock } from "../../../components/art/TierClock";
import { SplitRow } from "../../../components/layout";
import { Section } from "../../../components/Section";
import { findNextClockTier, TIER_THRESHOLDS } from "../../../core/progress/clockTiers";
import { listUsablePieces } from "../../../core/progress/rewardAccess";
import { spacing } from "../../../theme/tokens";
import { useRewardAccess } from "../hooks/useRewardAccess";
import { getItemName } from "../services/rewardTexts";
import { GOAL_ART_SIZE, GoalRow } from "./GoalRow";

const Figure = styled.View`
  gap: ${spacing.md}px;
  padding: ${spacing.md}px ${spacing.lg}px ${spacing.sm}px;
`;

export function CabinetSection(): ReactNode {
  const { t } = useTranslation();
  const { awakeMorningCount, morningCount } = useAtomValue(progressAtom);
  const tier = useAtomValue(clockTierAtom);
  const nextTier = findNextClockTier(awakeMorningCount);
  const pieceIds = listUsablePieces(useRewardAccess());
  const tierName = t(`clockTiers.${tier}`);
  const countText = t("mornings.morningCount", { value: morningCount });
  const pieceNames = pieceIds.map((pieceId) => getItemName(t, pieceId));

  return (
    <Section title={t("collection.cabinet")} footnote={t("collection.cabinetHint")}>
      <Figure accessible role="img" aria-label={[tierName, countText, ...pieceNames].join(", ")}>
        <Cabinet tier={tier} pieceIds={pieceIds} morningCount={morningCount} />
        <SplitRow>
          <AppText variant="titleMedium">{tierName}</AppText>
          <AppText color="onSurfaceVariant">{countText}</AppText>
        </SplitRow>
      </Figure>
      {nextTier && (
        <GoalRow
          art={<TierClock tier={nextTier} size={GOAL_ART_SIZE} />}
          name={t("collection.next", { name: t(`clockTiers.${nextTier}`) })}
          count={awakeMorningCount}
          target={TIER_THRESHOLDS[nextTier]}
        />
      )}
    </Section>
  );
}
