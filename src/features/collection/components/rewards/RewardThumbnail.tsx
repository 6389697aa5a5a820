import type { ReactNode } from "react";
import styled from "styled-components/native";

import { AnimatedBackground } from "../../../../components/art/AnimatedBackground";
import { NAVY } from "../../../../components/art/drawing/palette";
import { Frame } from "../../../../components/art/Frame";
import { Piece } from "../../../../components/art/Piece";
import { Scene } from "../../../../components/art/Scene";
import { findLock } from "../../../../core/progress/rewardAccess";
import type { Reward } from "../../../../models/Reward";
import { radius } from "../../../../theme/tokens";
import { useRewardAccess } from "../../hooks/useRewardAccess";
import { ArtPlate } from "../ArtPlate";
import { LockMark } from "./LockMark";
import { TitlePennant } from "./TitlePennant";

const THUMBNAIL_SIZE = 64;
const DRAWING_SIZE = 54;

/** Larger than the thumbnail, which crops it, because sprites scale with their parent's width. */
const Sky = styled.View`
  position: absolute;
  width: 160px;
  height: 96px;
  background-color: ${NAVY.base};
`;

function RewardDrawing({ reward }: { reward: Reward }): ReactNode {
  switch (reward.type) {
    case "title":
      return <TitlePennant titleId={reward.id} size={DRAWING_SIZE} />;
    case "frame":
      return <Frame frameId={reward.id} size={DRAWING_SIZE} />;
    case "piece":
      return <Piece pieceId={reward.id} size={DRAWING_SIZE} />;
    case "scene":
      return <Scene sceneId={reward.id} />;
    case "background":
      return (
        <Sky>
          <AnimatedBackground backgroundId={reward.id} isPlaying={false} />
        </Sky>
      );
  }
}

export function RewardThumbnail({ reward }: { reward: Reward }): ReactNode {
  const lock = findLock(reward.id, useRewardAccess());

  return (
    <ArtPlate $size={THUMBNAIL_SIZE} $radius={radius.md}>
      <RewardDrawing reward={reward} />
      {lock && <LockMark lock={lock} />}
    </ArtPlate>
  );
}
