import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import {
  getHaltonValue,
  getRoundedRectPath,
  type Point,
  repeatPath,
  scatterPath,
} from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CORAL, WINE } from "../drawing/palette";
import { getLeafPath } from "../drawing/silhouettes";
import { Palm } from "../shapes/Palm";
import { Sun } from "../shapes/Sun";

const CAMEL_PATH =
  "M0 5l3-3h4l2 2c0 5 2 9 5 9 3-1 4-9 9-9s6 6 10 9c2 2 2 5 1 8l1.5 5-.5 9h-2v-8l-3-5-1 5-2 8h-2l1.5-8-.5-5h-7l-1 5 1.5 8h-2l-2-9-3.5 9h-2l2.5-9v-6c-5-1-8-6-8-12H1z";
const CAMEL_POSITIONS: Point[] = [
  [256, 257],
  [298, 251.5],
  [340, 255],
];

export function DesertDunesScene(): ReactElement {
  return (
    <>
      <Sun center={[92, 270]} radius={44} />
      <Path
        d={
          getRoundedRectPath([4, 250], 78, 5, 2.5) +
          getRoundedRectPath([104, 272], 86, 5, 2.5) +
          getRoundedRectPath([270, 212], 96, 5, 2.5)
        }
        fill={CORAL.light}
        fillOpacity={0.7}
      />
      <GradientPath d="M0 306q40-18 80-4t90-8 110 10v70H0z" colors={["#E8795A", "#C9564F"]} />
      <Palm color={WINE.shade} transform="translate(30 326) scale(.44)" />
      <Palm color={WINE.shade} transform="translate(20 326) scale(-.32 .32)" />
      <GradientPath
        d="M0 322c60 0 90 14 150 0s110-38 170-37q40 2 70 14v190H0z"
        colors={["#F7A055", "#D2604A", "#A03F4C"]}
      />
      <GradientPath
        d="M320 285c-40 14 10 36-30 60s-110 24-130 100h230V299q-30-12-70-14z"
        colors={["#8C3550", "#A8434F"]}
      />
      {CAMEL_POSITIONS.map(([x, y]) => (
        <Path key={x} d={CAMEL_PATH} transform={`translate(${x} ${y})`} fill={WINE.deep} />
      ))}
      <GradientPath
        d="M0 420q50-14 104-46c70 20 150 70 286 60v190H0z"
        colors={["#F2955A", "#B94C48", "#6E2A47"]}
      />
      <GradientPath
        d="M104 374c30 34-34 50 6 90s110 50 130 110h150V434c-136 10-216-40-286-60z"
        colors={["#7A2C4D", "#54214A"]}
      />
      <GradientPath
        d="M0 570c110 10 200-30 286-72q50 30 104 38v220H0z"
        colors={["#D66E4A", "#923C46", "#4E1F42"]}
      />
      <GradientPath
        d="M286 498c-30 44 40 60 0 110s-90 60-110 120h214V536q-54-8-104-38z"
        colors={["#5A2247", "#38183F"]}
      />
      <Path
        d={scatterPath(22, { x: 10, y: 580, width: 210, height: 90 }, (point, scale) =>
          getLeafPath(point, 60 * scale, 76, 5),
        )}
        fill={WINE.deep}
        fillOpacity={0.3}
      />
      <GradientPath
        d="M0 690q40-8 76-30c90 40 190 80 314 66v118H0z"
        colors={["#A84846", "#451B3C"]}
      />
      <Path
        d="M76 660c24 50-30 70 10 120q30 36 70 64h234V726c-124 14-224-26-314-66z"
        fill="#28122F"
      />
      <Path
        d={repeatPath(9, (index) =>
          getLeafPath([330, 734], 46 + 22 * getHaltonValue(index, 2), index * 17 - 68, 8),
        )}
        fill="#28122F"
      />
    </>
  );
}
