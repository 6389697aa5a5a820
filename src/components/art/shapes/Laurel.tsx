import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getPolarPoint, type Point, repeatPath } from "../drawing/geometry";
import type { ColorRamp } from "../drawing/palette";
import { getLeafPath } from "../drawing/silhouettes";

interface LaurelProps {
  center: Point;
  radius: number;
  /** Leaf pairs on each of the two branches. A pair spans `PAIR_SPACING_DEG`. */
  pairCount: number;
  ramp: ColorRamp;
}

const PAIR_SPACING_DEG = 13;

/** Two branches that rise from the bottom of a circle. */
export function Laurel({ center, radius, pairCount, ramp }: LaurelProps): ReactElement {
  const getLeavesPath = (turnDeg: number): string =>
    repeatPath(2 * pairCount, (index) => {
      const side = index % 2 === 0 ? 1 : -1;
      const angleDeg = 174 - Math.floor(index / 2) * PAIR_SPACING_DEG;
      return getLeafPath(
        getPolarPoint(center, radius, side * angleDeg),
        radius * 0.29,
        side * (angleDeg - turnDeg),
        44,
      );
    });
  return (
    <>
      <Path d={getLeavesPath(130)} fill={ramp.shade} />
      <Path d={getLeavesPath(64)} fill={ramp.base} />
      <Path d={getLeavesPath(96)} fill={ramp.light} />
    </>
  );
}
