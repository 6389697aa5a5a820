import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import {
  getCirclePath,
  getPolarPoint,
  getPolarPolygonPath,
  repeatPathRadially,
} from "../drawing/geometry";
import { CORAL, GOLD } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";

const RAY_COUNT = 16;

function getSpikesPath(
  tipRadius: number,
  startDeg: number,
  tipDeg: number,
  endDeg: number,
): string {
  return repeatPathRadially(RAY_COUNT, (angleDeg) =>
    getPolarPolygonPath(CENTER, [
      [47, angleDeg + startDeg],
      [tipRadius, angleDeg + tipDeg],
      [47, angleDeg + endDeg],
    ]),
  );
}

export function SunburstFrame(): ReactElement {
  return (
    <>
      <Path d={getSpikesPath(58, 1.25, 11.25, 21.25)} fill={CORAL.base} />
      <Path d={getSpikesPath(60, -9, 0, 9)} fill={GOLD.base} />
      <Path d={getSpikesPath(60, 0, 0, 9)} fill={GOLD.shade} />
      <Stroke d={getCirclePath(CENTER, 47.2)} color={GOLD.deep} width={4.6} />
      <Path
        d={repeatPathRadially(3 * RAY_COUNT, (angleDeg) =>
          getCirclePath(getPolarPoint(CENTER, 47.2, angleDeg), 1.4),
        )}
        fill={GOLD.light}
      />
    </>
  );
}
