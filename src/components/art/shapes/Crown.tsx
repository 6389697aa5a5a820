import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { getCirclePath, type Point } from "../drawing/geometry";
import { CORAL, GOLD } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";

const TIPS: Point[] = [
  [-26, -27],
  [-13, -31],
  [0, -37],
  [13, -31],
  [26, -27],
];

interface CrownProps {
  transform: string;
}

/** 58 units wide and 40 high. The origin is the center of its base. */
export function Crown({ transform }: CrownProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-18-6l5-25L0-12l13-19 5 25z" fill={GOLD.deep} />
      <CylinderPath d="M-20-4l-6-23 15 11L0-37l11 21 15-11-6 23z" ramp={GOLD} />
      <Rect x={-22} y={-6} width={44} height={6} rx={2} fill={GOLD.shade} />
      <Path d={TIPS.map((tip) => getCirclePath(tip, 2.8)).join("")} fill={GOLD.light} />
      <Path d="M0-21l4.5 6L0-9l-4.5-6z" fill={CORAL.shade} />
    </G>
  );
}
