import type { ReactElement } from "react";

import type { ClockTier } from "../../../models/artIds";
import { BRONZE } from "../drawing/palette";
import { TwinBellClock } from "../shapes/TwinBellClock";
import { DiamondClock } from "./DiamondClock";
import { GoldClock } from "./GoldClock";
import { SilverClock } from "./SilverClock";
import { WoodClock } from "./WoodClock";

export const CLOCK_DRAWINGS: Record<ClockTier, ReactElement> = {
  wood: <WoodClock />,
  bronze: <TwinBellClock body={BRONZE} bells={BRONZE} />,
  silver: <SilverClock />,
  gold: <GoldClock />,
  diamond: <DiamondClock />,
};
