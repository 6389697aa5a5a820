import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { clockTierAtom } from "../../../atoms/progress";
import { TierClock } from "../../../components/art/TierClock";
import { radius } from "../../../theme/tokens";
import { ArtTile } from "./ArtTile";
import { EquippedFrame, type EquippedFrameProps } from "./EquippedFrame";

const CLOCK_SIZE_RATIO = 0.76;

/** The user's avatar: the clock of their tier in the equipped frame. */
export function FramedClock(props: Omit<EquippedFrameProps, "children">): ReactNode {
  const tier = useAtomValue(clockTierAtom);

  return (
    <EquippedFrame {...props}>
      {(innerSize) => (
        <ArtTile $size={innerSize} $radius={radius.full}>
          <TierClock tier={tier} size={innerSize * CLOCK_SIZE_RATIO} />
        </ArtTile>
      )}
    </EquippedFrame>
  );
}
