import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { progressAtom } from "../../../atoms/progress";
import { Badge } from "../../../components/art/Badge";
import { Section } from "../../../components/Section";
import { getBadgeProgress } from "../../../core/progress/badges";
import { BADGE_IDS } from "../../../models/artIds";
import { GOAL_ART_SIZE, GoalRow } from "./GoalRow";

export function BadgeSection(): ReactNode {
  const { t } = useTranslation();
  const progress = useAtomValue(progressAtom);

  return (
    <Section title={t("badges.title")} footnote={t("badges.streakHint")}>
      {BADGE_IDS.map((badgeId) => {
        const { count, target } = getBadgeProgress(badgeId, progress);
        return (
          <GoalRow
            key={badgeId}
            art={<Badge badgeId={badgeId} size={GOAL_ART_SIZE} />}
            name={t(`badges.${badgeId}`)}
            count={count}
            target={target}
          />
        );
      })}
    </Section>
  );
}
