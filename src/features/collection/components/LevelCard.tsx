import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Fill, Row } from "../../../components/layout";
import { SceneCard } from "../../../components/sceneSurfaces";
import { DEFAULT_SCENE_ID } from "../../../core/progress/rewardAccess";
import type { FrameId } from "../../../models/artIds";
import type { TitleId } from "../../../models/Reward";
import { useEquipment } from "../hooks/useEquipment";
import { getItemName } from "../services/rewardTexts";
import { CallBackdrop } from "./CallBackdrop";
import { FramedClock } from "./FramedClock";
import { LevelMeter } from "./LevelMeter";

/** Each replaces the equipped reward of its type. */
interface LevelCardProps {
  previewTitleId?: TitleId;
  previewFrameId?: FrameId;
}

export function LevelCard({ previewTitleId, previewFrameId }: LevelCardProps): ReactNode {
  const { t } = useTranslation();
  const { title } = useEquipment();
  const titleId = previewTitleId ?? title;

  return (
    <SceneCard>
      <CallBackdrop backgroundId={DEFAULT_SCENE_ID} />
      <Row $gap="lg">
        <FramedClock size={104} previewFrameId={previewFrameId} />
        <Fill $gap="xs">
          {titleId && (
            <AppText variant="titleLarge" color="onScene" maxFontSizeMultiplier={1.3}>
              {getItemName(t, titleId)}
            </AppText>
          )}
          <LevelMeter />
        </Fill>
      </Row>
    </SceneCard>
  );
}
