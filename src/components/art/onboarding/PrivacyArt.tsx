import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getCirclePath, getRectPath, getRoundedRectPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import {
  AQUA,
  CORAL,
  CREAM,
  GOLD,
  NAVY,
  PLUM,
  SILVER,
  SKIES,
  TEAL,
  WOOD,
} from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { getCloudPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Glow } from "../shapes/Glow";
import { StarField } from "../shapes/StarField";
import { Sun } from "../shapes/Sun";
import { Porthole } from "./Porthole";

/** A phone whose mornings are under lock. */
export function PrivacyArt(): ReactElement {
  return (
    <>
      <Porthole skyColors={SKIES.night}>
        <StarField bounds={{ x: 6, y: 10, width: 110, height: 66 }} starCount={26} />
        <Glow center={CENTER} radius={54} color={AQUA.base} opacity={0.5} />
        <Path
          d={
            getCloudPath([-14, 98], 72) + getCloudPath([62, 96], 76) + getRectPath([0, 95], 120, 25)
          }
          fill={NAVY.light}
        />
        <G transform="rotate(-8 54 60)">
          <SpherePath d={getRoundedRectPath([32, 20], 44, 80, 8)} ramp={CREAM} />
          <GradientPath d={getRoundedRectPath([35, 23], 38, 56, 5.5)} colors={SKIES.sunrise} />
          <Sun center={[54, 58]} radius={10} color={CORAL.base} />
          <Path d="M35 64l9-9 12 12 8-6 9 7v10H35z" fill={TEAL.base} />
          <Path d="M35 72h38v24H35z" fill={TEAL.shade} />
          <Stroke d="M50 27h8" color={TEAL.deep} width={2.4} />
        </G>
        <Path d={getCloudPath([2, 108], 100) + getRectPath([0, 107], 120, 13)} fill={PLUM.light} />
      </Porthole>
      <Stroke d="M70 72v-9a9 9 0 0 1 18 0v9" color={SILVER.base} width={4.6} />
      <CylinderPath d={getRoundedRectPath([62, 70], 34, 28, 6)} ramp={GOLD} />
      <Path d={`${getCirclePath([79, 81], 3.8)}M77.5 82h3l1.5 9h-6z`} fill={WOOD.deep} />
    </>
  );
}
