import { memo, type ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { Artboard } from "./drawing/Artboard";
import {
  getArcPath,
  getCirclePath,
  getRadialLinePath,
  getRoundedRectPath,
  type Point,
  repeatPathRadially,
} from "./drawing/geometry";
import { CORAL, CREAM, GOLD, INK, NAVY } from "./drawing/palette";
import { CylinderPath, SpherePath } from "./drawing/shading";
import { Stroke } from "./drawing/Stroke";
import { Windowsill } from "./emptyStates/Windowsill";

const DIAL_CENTER: Point = [60, 72];
const HAND_ANGLE_DEG = 120;
const MARKS_PATH = repeatPathRadially(12, (angleDeg) =>
  getRadialLinePath(DIAL_CENTER, 24, 27, angleDeg),
);
const SWEPT_SECTOR_PATH = `${getArcPath(DIAL_CENTER, 20, 0, HAND_ANGLE_DEG)}L${DIAL_CENTER}z`;

export const StopwatchArt = memo(function StopwatchArt({ size }: { size: number }): ReactElement {
  return (
    <Artboard size={size}>
      <Windowsill sky="sunrise">
        <Stroke d="M60 34V22" color={GOLD.deep} width={7} />
        <CylinderPath d={getRoundedRectPath([47, 13], 26, 11, 4)} ramp={CORAL} />
        <G transform="rotate(42 60 72)">
          <CylinderPath d={getRoundedRectPath([53, 23], 14, 12, 3)} ramp={CORAL} />
        </G>
        <SpherePath d={getCirclePath(DIAL_CENTER, 40)} ramp={NAVY} />
        <Stroke d={getArcPath(DIAL_CENTER, 35.5, -85, -20)} color={NAVY.light} width={3} />
        <Path d={getCirclePath(DIAL_CENTER, 31)} fill={CREAM.light} />
        <Path d={SWEPT_SECTOR_PATH} fill={CORAL.light} />
        <Stroke d={MARKS_PATH} color={NAVY.base} width={2} />
        <Stroke d={getRadialLinePath(DIAL_CENTER, -5, 22, HAND_ANGLE_DEG)} color={INK} width={3} />
        <Circle cx={DIAL_CENTER[0]} cy={DIAL_CENTER[1]} r={3.5} fill={CORAL.base} />
      </Windowsill>
    </Artboard>
  );
});
