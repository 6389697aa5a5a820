import type { ReactNode } from "react";

import { Frame } from "../../../../components/art/Frame";
import { Piece } from "../../../../components/art/Piece";
import { Scene } from "../../../../components/art/Scene";
import { findLock } from "../../../../core/progress/rewardAccess";
import type { Reward } from "../../../../models/Reward";
import { radius } from "../../../../theme/tokens";
import { useRewardAccess } from "../../hooks/useRewardAccess";
import { ArtTile } from "../ArtTile";
import { BackgroundSample } from "./BackgroundSample";
import { LockMark } from "./LockMark";
import { TitlePennant } from "./TitlePennant";

const THUMBNAIL_SIZE = 64;
const DRAWING_SIZE = 54;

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
      return <BackgroundSample backgroundId={reward.id} />;
  }
}

export function RewardThumbnail({ reward }: { reward: Reward }): ReactNode {
  const lock = findLock(reward.id, useRewardAccess());

  return (
    <ArtTile $size={THUMBNAIL_SIZE} $radius={radius.md}>
      <RewardDrawing reward={reward} />
      {lock && <LockMark lock={lock} />}
    </ArtTile>
  );
}
