import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import {
  getCirclePath,
  getPolarPoint,
  getStarPath,
  type Point,
  repeatPathRadially,
} from "../drawing/geometry";
import { AQUA, BLUE, CORAL, CREAM, GOLD } from "../drawing/palette";
import { getLeafPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";

function getTilesPath(
  count: number,
  offsetDeg: number,
  getTile: (center: Point) => string,
): string {
  return repeatPathRadially(count, (angleDeg) =>
    getTile(getPolarPoint(CENTER, 52.3, angleDeg + offsetDeg)),
  );
}

function getStarTilePath(center: Point): string {
  return getStarPath(center, 5.8, 4, 8);
}

export function MosaicFrame(): ReactElement {
  return (
    <>
      <Stroke d={getCirclePath(CENTER, 52.3)} color={GOLD.shade} width={15} />
      <Stroke d={getCirclePath(CENTER, 52.3)} color={BLUE.deep} width={12} />
      <Path d={getTilesPath(10, 0, getStarTilePath)} fill={AQUA.shade} />
      <Path d={getTilesPath(10, 18, getStarTilePath)} fill={CREAM.base} />
      <Path d={getTilesPath(20, 0, (center) => getCirclePath(center, 1.9))} fill={CORAL.shade} />
      <Path
        d={repeatPathRadially(20, (angleDeg) =>
          getLeafPath(getPolarPoint(CENTER, 47, angleDeg + 9), 11, angleDeg + 9, 26),
        )}
        fill={GOLD.base}
      />
    </>
  );
}
