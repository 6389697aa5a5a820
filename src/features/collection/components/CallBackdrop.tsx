import type { ReactNode } from "react";

import { AnimatedBackground } from "../../../components/art/AnimatedBackground";
import { Scene } from "../../../components/art/Scene";
import { SceneScrim } from "../../../components/art/SceneScrim";
import { getUsableScene } from "../../../core/progress/rewardAccess";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import type { SceneId } from "../../../models/artIds";
import { useEquipment } from "../hooks/useEquipment";
import { useRewardAccess } from "../hooks/useRewardAccess";

/** Fills its parent with a scene, the equipped animated background and a scrim for white text. */
export function CallBackdrop({ backgroundId }: { backgroundId: SceneId }): ReactNode {
  const sceneId = getUsableScene(backgroundId, useRewardAccess());
  const { background } = useEquipment();
  const isVisible = useIsScreenVisible();

  return (
    <>
      <Scene sceneId={sceneId} />
      {background && <AnimatedBackground backgroundId={background} isPlaying={isVisible} />}
      <SceneScrim />
    </>
  );
}
