import type { CallerId } from "@wakeline/common/callers/callerIds";
import { type ComponentType, memo, type ReactElement } from "react";
import { Path } from "react-native-svg";

import { Artboard, CENTER } from "./drawing/Artboard";
import { Clip } from "./drawing/Clip";
import { getArcPath, getCirclePath, getPolarPoint, repeatPathRadially } from "./drawing/geometry";
import { GradientPath } from "./drawing/GradientPath";
import {
  BLUE,
  type ColorRamp,
  CORAL,
  CREAM,
  GOLD,
  GREEN,
  PLUM,
  TEAL,
  WINE,
} from "./drawing/palette";
import { Stroke } from "./drawing/Stroke";
import { BossSign } from "./signs/BossSign";
import { ButlerSign } from "./signs/ButlerSign";
import { CoachSign } from "./signs/CoachSign";
import { CommentatorSign } from "./signs/CommentatorSign";
import { FajrCalmSign } from "./signs/FajrCalmSign";
import { FajrFirmSign } from "./signs/FajrFirmSign";
import { FajrGentleSign } from "./signs/FajrGentleSign";
import { FajrStrictSign } from "./signs/FajrStrictSign";
import { SergeantSign } from "./signs/SergeantSign";
import { SkepticSign } from "./signs/SkepticSign";

const SIGNS: Record<CallerId, { Drawing: ComponentType; rim: ColorRamp }> = {
  skeptic: { Drawing: SkepticSign, rim: PLUM },
  coach: { Drawing: CoachSign, rim: GREEN },
  sergeant: { Drawing: SergeantSign, rim: CORAL },
  commentator: { Drawing: CommentatorSign, rim: BLUE },
  butler: { Drawing: ButlerSign, rim: WINE },
  boss: { Drawing: BossSign, rim: TEAL },
  fajrGentle: { Drawing: FajrGentleSign, rim: GOLD },
  fajrCalm: { Drawing: FajrCalmSign, rim: GOLD },
  fajrFirm: { Drawing: FajrFirmSign, rim: GOLD },
  fajrStrict: { Drawing: FajrStrictSign, rim: GOLD },
};

const RIVETS_PATH = repeatPathRadially(4, (angleDeg) =>
  getCirclePath(getPolarPoint(CENTER, 56.8, angleDeg), 1.4),
);

interface CallerSignProps {
  callerId: CallerId;
  size: number;
}

/** A caller's round enamel sign. */
export const CallerSign = memo(function CallerSign({
  callerId,
  size,
}: CallerSignProps): ReactElement {
  const { Drawing, rim } = SIGNS[callerId];
  return (
    <Artboard size={size}>
      <GradientPath d={getCirclePath(CENTER, 59.8)} colors={[rim.base, rim.shade, rim.deep]} />
      <Clip d={getCirclePath(CENTER, 53)}>
        <Drawing />
      </Clip>
      <Stroke d={getCirclePath(CENTER, 53)} color={CREAM.base} width={2} />
      <Stroke d={getArcPath(CENTER, 56.8, -68, -24)} color={rim.light} width={1.8} />
      <Path d={RIVETS_PATH} fill={CREAM.base} />
    </Artboard>
  );
});
