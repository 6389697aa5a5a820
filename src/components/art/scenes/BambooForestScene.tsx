import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import {
  getEllipsePath,
  getHaltonValue,
  getRectPath,
  getRoundedRectPath,
  repeatPath,
} from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CORAL, CREAM, GOLD, TEAL } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";
import { getArchPath, getBirdPath, getCloudPath, getLeafPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Glow } from "../shapes/Glow";
import { Sun } from "../shapes/Sun";
import { SCENE_HEIGHT, SCENE_WIDTH } from "./sceneLayout";

interface BambooGroveProps {
  /** The x of each stalk's foot, and how far it leans. */
  stalks: [x: number, leanDeg: number][];
  width: number;
  color: string;
  highlightColor: string;
}

function BambooGrove({ stalks, width, color, highlightColor }: BambooGroveProps): ReactElement {
  const segmentHeight = 44 + width * 3;
  const segmentCount = Math.ceil(SCENE_HEIGHT / segmentHeight) + 1;
  return (
    <>
      {stalks.map(([x, leanDeg]) => {
        const repeatSegments = (getSubpath: (y: number, index: number) => string): string =>
          repeatPath(segmentCount, (index) =>
            getSubpath(index * segmentHeight - (x % segmentHeight), index),
          );
        const segments = repeatSegments(
          (y) =>
            getRectPath([-width / 2, y], width, segmentHeight - 1.5) +
            getRoundedRectPath([-width * 0.62, y], width * 1.24, 3, 1.5),
        );
        const highlights = repeatSegments((y) =>
          getRectPath([-width * 0.34, y + 6], width * 0.22, segmentHeight - 12),
        );
        const leaves = repeatSegments((y, index) => {
          const variation = getHaltonValue(index + x, 3);
          const side = index % 2 === 0 ? 1 : -1;
          const leafCount = variation < 0.45 ? 0 : 3;
          return repeatPath(leafCount, (leaf) =>
            getLeafPath(
              [(side * width) / 2, y],
              26 + width * 2.2 - leaf * 4,
              side * (30 + variation * 50 + leaf * 30),
              14,
            ),
          );
        });
        return (
          <G key={x} transform={`translate(${x} 0) rotate(${leanDeg} 0 ${SCENE_HEIGHT})`}>
            <Path d={segments + leaves} fill={color} />
            <Path d={highlights} fill={highlightColor} />
          </G>
        );
      })}
    </>
  );
}

function getThicketPath(groundY: number, bushWidth: number): string {
  const bushes = repeatPath(7, (index) =>
    getCloudPath(
      [(index - 0.7) * bushWidth * 0.62, groundY + 1],
      bushWidth * (0.8 + getHaltonValue(index, 3) / 2),
    ),
  );
  return bushes + getRectPath([0, groundY], SCENE_WIDTH, SCENE_HEIGHT - groundY);
}

const PAGODA_ROOF_PATH = "M-30-4q14 0 20-12h20q6 12 20 12-4 5-10 5h-40q-6 0-10-5z";

export function BambooForestScene(): ReactElement {
  return (
    <>
      <Sun center={[118, 244]} radius={28} color={CREAM.base} />
      <GradientPath
        d="M0 290l14-34q12-16 22 0l12 38 26-10 20 14 34-6 14-22q10-10 16 4l8 14 10-52q12-22 24 0l8 30q12-12 18 4l12 30 60-10 16-62q14-24 26 0l12 44q14-18 22 2l16 20v90H0z"
        colors={["#4A957F", "#93C193", "#B5D39C"]}
      />
      <Path
        d="M190 226q6 2 10 10l8 30-6 40-8-30 2-22zM329 216q7 3 11 12l12 44-8 30-10-36 3-24z"
        fill={TEAL.shade}
        fillOpacity={0.22}
      />
      <Path
        d={getRoundedRectPath([120, 280], 110, 6, 3) + getRoundedRectPath([70, 294], 96, 6, 3)}
        fill={CREAM.base}
        fillOpacity={0.55}
      />
      <GradientPath
        d="M0 322q60-22 130 2c60 10 90-26 144-26s70 22 116 18v160H0z"
        colors={["#2C7D68", "#5FA37F"]}
      />
      {[0, 1, 2, 3].map((floor) => (
        <G
          key={floor}
          transform={`translate(278 ${286 - floor * 20}) scale(${1 - floor * 0.13} 1)`}
        >
          <CylinderPath d="M-15 0h30v15h-30z" ramp={CORAL} />
          <Path d={getArchPath([0, 14], 7, 11)} fill={GOLD.light} />
          <Path d={PAGODA_ROOF_PATH} transform="scale(1 .75)" fill={TEAL.deep} />
        </G>
      ))}
      <Stroke d="M278 216v-22M275 207h6M276 202h4" color={TEAL.deep} width={1.6} />
      <Path d={getBirdPath([186, 206], 15) + getBirdPath([208, 198], 10)} fill={TEAL.deep} />
      <GradientPath d={getThicketPath(396, 110)} colors={["#1F6B5A", "#5FA37F", "#5FA37F"]} />
      <GradientPath d={getThicketPath(482, 170)} colors={["#17594C", "#082C2B"]} />
      <Path
        d={repeatPath(10, (index) =>
          getEllipsePath(
            [200 + Math.round(34 * Math.sin(index * 0.8)), 490 + index * (16 + index * 2.3)],
            13 + index * 4.4,
            3.4 + index * 1.5,
          ),
        )}
        fill="#5E9C84"
        fillOpacity={0.45}
      />

      {/* Stone lantern */}
      <Glow center={[282, 596]} radius={54} color={GOLD.shade} opacity={0.35} />
      <Rect x={272} y={586} width={20} height={18} fill={GOLD.shade} />
      <Path
        d="M256 586q18-4 23-17l3-7 3 7q5 13 23 17zM269 586h5v18h-5zM280.5 586h3v18h-3zM290 586h5v18h-5zM264 604h36l-11 10v26l10 8h-34l10-8v-26z"
        fill="#07302D"
      />

      <BambooGrove
        stalks={[
          [38, 2],
          [82, -1],
          [328, 1],
          [352, 2],
        ]}
        width={6}
        color="#1D6B55"
        highlightColor="#4B9B6E"
      />
      <BambooGrove
        stalks={[
          [58, -2.5],
          [344, 1.5],
        ]}
        width={11}
        color="#0F4C40"
        highlightColor="#2C7D58"
      />
      <BambooGrove
        stalks={[
          [16, -1],
          [379, 0.6],
        ]}
        width={19}
        color="#07302D"
        highlightColor="#155443"
      />
    </>
  );
}
