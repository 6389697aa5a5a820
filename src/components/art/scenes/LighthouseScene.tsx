import { Fragment, type ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { GradientPath } from "../drawing/GradientPath";
import { AQUA, CORAL, CREAM, GOLD, GREEN, TEAL } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";
import { getArchPath, getBirdPath, getCloudPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Glow } from "../shapes/Glow";
import { Sun } from "../shapes/Sun";
import { SCENE_HEIGHT, SCENE_WIDTH } from "./sceneLayout";
import { SunGlitter } from "./SunGlitter";
import { Water } from "./Water";

const SWELLS = [
  { y: 470, length: 56, color: "#17777F" },
  { y: 520, length: 72, color: "#116873" },
  { y: 584, length: 92, color: "#0C5765" },
  { y: 664, length: 120, color: "#094554" },
  { y: 760, length: 156, color: "#063140" },
];

function getSwellPath(y: number, length: number): string {
  const crest = `c${length * 0.4} ${length * 0.06} ${length * 0.5} ${-length * 0.3} ${length * 0.84} ${-length * 0.22}q${-length * 0.12} ${length * 0.17} ${length * 0.16} ${length * 0.22}`;
  return `M${-(y % length)} ${y}${crest.repeat(Math.ceil(SCENE_WIDTH / length) + 1)}V${SCENE_HEIGHT}H0z`;
}

export function LighthouseScene(): ReactElement {
  return (
    <>
      <Sun center={[78, 312]} radius={32} color={CORAL.base} />
      <Path
        d={getCloudPath([-20, 280], 100) + getCloudPath([130, 300], 110)}
        fill={CREAM.base}
        fillOpacity={0.4}
      />
      <GradientPath
        d="M312 211L20 184v74l292-41z"
        colors={[GOLD.light, GOLD.light]}
        opacities={[0, 0.75]}
        direction="right"
      />
      <Water colors={["#5FA79F", "#1D8187", "#116873", "#094554"]}>
        <Path d="M130 330q30-16 56-10 24-14 70 10z" fill="#4F8F96" />
      </Water>
      <SunGlitter x={78} />
      <Path
        d={getBirdPath([222, 256], 18) + getBirdPath([250, 242], 12) + getBirdPath([366, 236], 13)}
        fill={TEAL.deep}
      />

      {/* Sailboat */}
      <Path d="M146 336v-40q16 18 20 40zM143 336v-32l-15 32z" fill={TEAL.shade} />
      <Path d="M124 339h46l-8 8h-32z" fill={TEAL.deep} />

      {/* Tower and keeper's house */}
      <Glow center={[312, 214]} radius={40} color={GOLD.light} opacity={0.9} />
      <CylinderPath d="M302 226h20l7 86h-34z" ramp={CREAM} />
      <CylinderPath d="M300.7 242h22.6l1.4 17h-25.4zM297.9 276h28.2l1.4 17h-31z" ramp={CORAL} />
      <Rect x={304} y={206} width={16} height={16} fill={CREAM.light} />
      <Path d="M300 207q4-9 11-11l1-7 1 7q7 2 11 11z" fill={CORAL.shade} />
      <Stroke
        d="M304 207v15M320 207v15M298 217h28M298 217v6M326 217v6"
        color={TEAL.deep}
        width={1.2}
      />
      <Path
        d={`M296 222h32l-5 6h-22z${getArchPath([311, 311], 8, 14)}${getArchPath([311, 272], 4, 8)}`}
        fill={TEAL.deep}
      />
      <Rect x={334} y={294} width={38} height={20} fill={CREAM.shade} />
      <Path d="M330 296l8-14h22v-6h5v6h3l8 14z" fill={CORAL.deep} />
      <Path d="M341 300h6v7h-6zM358 300h6v7h-6z" fill={TEAL.deep} />

      {/* Cliff */}
      <Path d="M390 312H268l-12 34-14 10-8 44-20 18-14 62h190z" fill="#173F52" />
      <Path
        d="M268 314l-12 32-14 10-8 44-20 18-14 62h34l12-50 18-16 4-46 18-20 6-34zM322 322l-12 50-14 18-4 60 20-50 12-20zM362 324l-6 60-14 40 24-30z"
        fill="#3C6675"
      />
      <Path d="M390 306q-80-4-122 6l-5 13 28-3 18 7 30-6 26 7 25-4z" fill={GREEN.deep} />
      <Path d="M150 476l12-38 14-8 14 46z" fill="#173F52" />
      {SWELLS.map(({ y, length, color }) => (
        <Fragment key={y}>
          <Path
            d={getSwellPath(y, length)}
            transform="translate(-2 -4)"
            fill={AQUA.base}
            fillOpacity={0.4}
          />
          <Path d={getSwellPath(y, length)} fill={color} />
        </Fragment>
      ))}
    </>
  );
}
