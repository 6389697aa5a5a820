import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { timeZoneAtom } from "../../../../atoms/system";
import { AppIcon, type IconName } from "../../../../components/AppIcon";
import { AppText, type ColorName } from "../../../../components/AppText";
import { Fill, LeftToRight, Row, SplitRow } from "../../../../components/layout";
import { ScenePanel } from "../../../../components/sceneSurfaces";
import { XP_PER_STAR } from "../../../../core/progress/levels";
import { useFormatter } from "../../../../hooks/useFormatter";
import { STAR_IDS, type StarId } from "../../../../models/stars";
import {
  explainStar,
  getStarStatus,
  type MorningOutcome,
  type StarStatus,
} from "../../services/explainStar";
import { EntranceAnimation } from "./EntranceAnimation";
import { getStarDelayMs } from "./timeline";

const STATUS_ICONS: Record<StarStatus, { name: IconName; color: ColorName }> = {
  earned: { name: "check-circle", color: "primary" },
  missed: { name: "close-circle-outline", color: "onSurfaceVariant" },
  pending: { name: "clock-outline", color: "tertiary" },
};

function StarReason({ starId, outcome }: { starId: StarId; outcome: MorningOutcome }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const timeZone = useAtomValue(timeZoneAtom);
  const status = getStarStatus(starId, outcome);
  const name = t(`morningResult.stars.${starId}`);
  const reason = explainStar(starId, outcome, { t, formatter, timeZone });

  return (
    <Row
      $gap="md"
      accessible
      role="group"
      aria-label={[name, t(`morningResult.statuses.${status}`), reason].join(", ")}
    >
      <AppIcon {...STATUS_ICONS[status]} />
      <Fill>
        <SplitRow>
          <AppText variant="titleMedium" color="onScene">
            {name}
          </AppText>
          {status === "earned" && (
            <LeftToRight>
              <AppText variant="labelLarge" color="onScene">
                {t("morningResult.xpGain", { value: XP_PER_STAR })}
              </AppText>
            </LeftToRight>
          )}
        </SplitRow>
        <AppText color="onScene">{reason}</AppText>
      </Fill>
    </Row>
  );
}

export function StarReasons({ outcome }: { outcome: MorningOutcome }): ReactNode {
  return (
    <ScenePanel $gap="sm">
      {STAR_IDS.map((starId, index) => (
        <EntranceAnimation key={starId} delayMs={getStarDelayMs(index)}>
          <StarReason starId={starId} outcome={outcome} />
        </EntranceAnimation>
      ))}
    </ScenePanel>
  );
}
