import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { getHaltonValue, getRectPath, type Point, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CORAL, GOLD, NAVY } from "../drawing/palette";
import { getArchPath, getBirdPath, getCloudPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Sun } from "../shapes/Sun";
import { SCENE_HEIGHT, SCENE_WIDTH } from "./sceneLayout";

interface HouseRowProps {
  roofY: number;
  houseWidth: number;
  wallColor: string;
  roofColor: string;
}

/** Terraced houses with mansard roofs across the scene. About a third of the windows are lit. */
function HouseRow({ roofY, houseWidth, wallColor, roofColor }: HouseRowProps): ReactElement {
  const unit = houseWidth / 12;
  const repeatHouses = (getSubpath: (eaves: Point, houseIndex: number) => string): string =>
    repeatPath(Math.ceil(SCENE_WIDTH / houseWidth) + 1, (index) =>
      getSubpath(
        [(index - 0.4) * houseWidth, roofY + 7 * unit * getHaltonValue(index + roofY, 2)],
        index,
      ),
    );
  const getWindowPath = ([x, y]: Point, index: number): string =>
    getRectPath(
      [x + unit * (1.8 + (index % 3) * 3.4), y + unit * (1.5 + Math.floor(index / 3) * 4)],
      1.6 * unit,
      2.4 * unit,
    );

  const walls = repeatHouses(([x, y]) => getRectPath([x, y], houseWidth, SCENE_HEIGHT - y));
  const shadows = repeatHouses(([x, y]) => getRectPath([x + 11 * unit, y], unit, SCENE_HEIGHT - y));
  const roofs = repeatHouses(
    ([x, y]) =>
      `M${x - unit / 2} ${y}l${2 * unit} ${-4 * unit}h${6 * unit}v${-2 * unit}h${1.5 * unit}v${2 * unit}h${1.5 * unit}l${2 * unit} ${4 * unit}z`,
  );
  const dormers = repeatHouses(([x, y]) =>
    getArchPath([x + 4.5 * unit, y - 0.7 * unit], 1.8 * unit, 2.6 * unit),
  );
  const windows = repeatHouses((eaves) => repeatPath(12, (index) => getWindowPath(eaves, index)));
  const litWindows = repeatHouses((eaves, houseIndex) =>
    repeatPath(3, (index) => getWindowPath(eaves, (houseIndex * 7 + index * 5) % 12)),
  );
  return (
    <>
      <Path d={walls} fill={wallColor} />
      <Path d={roofs + shadows + windows} fill={roofColor} />
      <Path d={litWindows + dormers} fill="#F0955A" fillOpacity={0.85} />
    </>
  );
}

const NEAR_ROOF_COLOR = "#0E1433";

export function CityRooftopsScene(): ReactElement {
  return (
    <>
      <Sun center={[96, 268]} radius={28} />
      <Path
        d={getCloudPath([-10, 226], 92) + getCloudPath([170, 236], 100)}
        fill="#FFC2B8"
        fillOpacity={0.45}
      />
      <GradientPath
        d="M0 400V272h20v-14h22v36h18v-10h22v14h28v-12h20v-30l12-10 12 10v34h18v-20h26v-22h20v40h30v-28h22v20h70v-40h24v22h26v138z"
        colors={["#B9739F", "#E8929A"]}
      />
      <GradientPath
        d="M0 420V304h30v-10h22v22h40v-8h34v10h26v-16h6a20 22 0 0 1 18-22v-10h3v10a20 22 0 0 1 18 22h6v14h26v-24h30v14h31v-62h-3v-6h4l13-34 1-16 1 16 13 34h4v6h-3v52h22v-14h26v20h22v118z"
        colors={["#4C4690", "#7F5C9F"]}
      />
      <Circle cx={305} cy={258} r={10} fill={GOLD.light} />
      <Stroke d="M305 251v7l-4 5" color={NAVY.base} width={1.6} />
      <Path
        d={repeatPath(
          3,
          (index) =>
            getArchPath([297 + index * 8, 292], 4, 14) +
            getRectPath([234 + index * 8, 299], 4, 6) +
            getRectPath([346 + index * 7, 289], 3, 6) +
            getArchPath([168 + index * 10, 316], 4, 10),
        )}
        fill={CORAL.light}
      />
      <Path
        d={getBirdPath([252, 216], 14) + getBirdPath([270, 230], 9) + getBirdPath([346, 210], 11)}
        fill={NAVY.base}
      />
      <HouseRow roofY={338} houseWidth={42} wallColor="#5F4F96" roofColor="#403A7E" />
      <HouseRow roofY={421} houseWidth={66} wallColor="#3F3F80" roofColor="#2A2C63" />
      <HouseRow roofY={546} houseWidth={102} wallColor="#272D62" roofColor="#1A1F4A" />

      {/* Nearest roof, with a water tower and a cat */}
      <Path d="M0 742h390v102H0zM14 668v-68H8l46-30 46 30h-6v68z" fill={NEAR_ROOF_COLOR} />
      <Stroke
        d="M24 668l-8 76M84 668l8 76M24 674l66 62M84 674l-66 62"
        color={NEAR_ROOF_COLOR}
        width={4}
      />
      <Stroke d="M15 618h78M15 648h78M0 744h390" color={NAVY.base} width={2.5} />
      <Path
        d="M300 743c-6-18 0-32 10-40-5-4-6-10-4-16l-1-12 9 7h8l9-7-1 12c2 6 1 11-3 15 6 12 6 28 3 41z"
        fill={NEAR_ROOF_COLOR}
      />
      <Stroke d="M302 739c-22 2-24-14-16-24" color={NEAR_ROOF_COLOR} width={5} />
    </>
  );
}
