import type { ReactElement } from "react";
import { Ellipse, Path } from "react-native-svg";

import { getHaltonValue, type Point, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CORAL, GOLD, NAVY, WOOD } from "../drawing/palette";
import { getBirdPath, getCloudPath, getPinePath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Sun } from "../shapes/Sun";
import { SunGlitter } from "./SunGlitter";
import { Water } from "./Water";

function getTreeLinePath(start: Point, treeCount: number, maxHeight: number): string {
  const [x, y] = start;
  return repeatPath(treeCount, (index) =>
    getPinePath(
      [x + index * maxHeight * 0.24, y],
      maxHeight * (0.55 + 0.45 * getHaltonValue(index, 3)),
    ),
  );
}

export function MountainLakeScene(): ReactElement {
  return (
    <>
      <Sun center={[82, 272]} radius={27} />
      <Path
        d={getCloudPath([-14, 222], 96) + getCloudPath([136, 204], 78)}
        fill={CORAL.light}
        fillOpacity={0.5}
      />
      <Path d={getBirdPath([128, 232], 14) + getBirdPath([148, 222], 10)} fill={NAVY.base} />
      <Water colors={["#E58C78", "#4C7596", "#17566E", "#0E4258", "#0A3044"]}>
        <GradientPath
          d="M0 268l22-16 30 30 14-3 24 19 42-34 18 10 36-40 50 46 154-30v80H0z"
          colors={["#A56C98", "#E8928A"]}
        />
        <GradientPath
          d="M122 330l66-52 16 5 42-50 13 7 41-50 30 42 14-8 46 50v56z"
          colors={["#39407E", "#4C5590"]}
        />
        <GradientPath
          d="M300 190l-41 50-13-7-42 50-16-5-66 52h118l36-32-10-18 30-32-7-24zM344 224l-8 26 9 16-20 34 30-30-8-22z"
          colors={["#C9788F", "#7F639B"]}
        />
        <Path
          d="M246 233l4 26-16 20 5 14-33 30 44-24-4-16 18-26-5-17z"
          fill="#4A4D8A"
          fillOpacity={0.7}
        />
        <Path
          d="M300 190l-35 43 14-5-5 20 15-12 7 12-4-25zM246 233l-17 20 11-3 2 9 7-7z"
          fill="#FFD9C7"
        />
        <Path
          d="M300 190l30 42-11-4 3 19-15-13-11 14-5-25zM344 224l18 20-10-2-4 8z"
          fill="#9C9BD0"
        />
        <Path d="M0 330v-22q50-2 112 22zM190 330q110-20 200-22v22z" fill="#23466B" />
        <Path
          d={
            getTreeLinePath([0, 326], 7, 38) +
            getTreeLinePath([226, 330], 12, 22) +
            getTreeLinePath([290, 328], 12, 38)
          }
          fill="#1A3A5C"
        />
      </Water>
      <SunGlitter x={82} />

      {/* Headland with a cabin */}
      <Path d="M390 486H226q60 26 164 32z" fill="#0F3A52" fillOpacity={0.5} />
      <Path
        d={
          getPinePath([338, 466], 92) +
          getPinePath([368, 462], 122) +
          getPinePath([392, 466], 96) +
          getPinePath([262, 480], 48)
        }
        fill="#11384B"
      />
      <Path d="M390 452q-96 2-172 34 80 10 172 8z" fill="#164A57" />
      <Path d="M282 474v-22l15-15 15 15v22z" fill={CORAL.shade} />
      <Path d="M312 474v-22h24v22z" fill={CORAL.deep} />
      <Path d="M278 454l19-21h20v-7h5v7l19 21h-30l-14-15-15 15z" fill="#0B2738" />
      <Path d="M292 455h9v10h-9zM319 458h9v7h-9z" fill={GOLD.shade} />
      <Stroke d="M240 484h-46M199 484v9M213 484v9M227 484v9" color="#0B2738" width={3} />

      {/* Canoe */}
      <Ellipse cx={176} cy={598} rx={58} ry={5} fill="#0A3044" fillOpacity={0.6} />
      <Path d="M128 578q48-4 96 0-48 16-96 0z" fill={CORAL.deep} />
      <Path d="M124 574q52 18 104 0-2 20-22 22h-60q-20-2-22-22z" fill={CORAL.shade} />
      <Stroke d="M160 570l40 32" color={WOOD.base} width={2.6} />

      {/* Near shore */}
      <Path d={getPinePath([74, 770], 170) + getPinePath([330, 790], 150)} fill="#0B3340" />
      <Path d="M0 740q90 0 170 42t220-22v84H0z" fill="#0B3340" />
      <Path d={getPinePath([16, 810], 330) + getPinePath([384, 830], 260)} fill="#06212C" />
      <Path d="M0 790q110-6 200 26t190-10v38H0z" fill="#06212C" />
    </>
  );
}
