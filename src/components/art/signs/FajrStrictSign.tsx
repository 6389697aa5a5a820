import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getStarPath, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CORAL, CREAM, GOLD, NAVY, WINE } from "../drawing/palette";
import { getArchPath, getRaysPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Sun } from "../shapes/Sun";

const GATE_PATH = getArchPath([60, 96], 54, 76);

/** The sun about to clear the horizon, seen through a tiled gate. */
export function FajrStrictSign(): ReactElement {
  return (
    <>
      <GradientPath d="M0 10h120v76H0z" colors={[WINE.base, CORAL.base, GOLD.base]} />
      <Path d={getRaysPath([60, 78], 70, 16)} fill={GOLD.light} fillOpacity={0.42} />
      <Sun center={[60, 78]} radius={16} color={CREAM.light} />
      <Path d="M30 80q14-5 30 1t30-2v20H30z" fill={CORAL.deep} />
      <Path d="M30 90q30-10 60-2v10H30z" fill={WINE.deep} />
      <Path d={`M0 0h120v120H0z${GATE_PATH}`} fillRule="evenodd" fill={NAVY.deep} />
      <Stroke d={GATE_PATH} color={GOLD.base} width={3} />
      <Stroke d={getArchPath([60, 96], 64, 83)} color={GOLD.deep} width={1.2} />
      <Path
        d={[19, 101]
          .map((x) => repeatPath(3, (row) => getStarPath([x, 46 + row * 14], 5.6, 3.8, 8)))
          .join("")}
        fill={GOLD.shade}
      />
      <Path d="M26 95h68v5H26zM20 103h80v4H20z" fill={GOLD.shade} />
    </>
  );
}
