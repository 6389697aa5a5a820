import { memo, type ReactElement } from "react";

import type { ClockTier } from "../../models/artIds";
import { CLOCK_DRAWINGS } from "./clocks/clockDrawings";
import { Artboard } from "./drawing/Artboard";

interface TierClockProps {
  tier: ClockTier;
  size: number;
}

export const TierClock = memo(function TierClock({ tier, size }: TierClockProps): ReactElement {
  return <Artboard size={size}>{CLOCK_DRAWINGS[tier]}</Artboard>;
});
