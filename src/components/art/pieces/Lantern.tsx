import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getCirclePath, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { AQUA, CORAL, CREAM, GOLD } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { getSparklePath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";

export function Lantern(): ReactElement {
  return (
    <>
      <Stroke d={getCirclePath([60, 11], 5.5)} color={GOLD.shade} width={2.6} />
      <SpherePath d="M42 40c-3-13 12-16 18-25 6 9 21 12 18 25z" ramp={GOLD} />
      <Path
        d={repeatPath(3, (index) => getSparklePath([51 + index * 9, 33], 3.4))}
        fill={GOLD.deep}
      />
      <Path d="M35 46h50l-7 48H42z" fill={GOLD.shade} />
      <Path d="M72 46h13l-7 48h-9z" fill={GOLD.deep} />
      <GradientPath
        d="M52.5 90l-2-27q0-8 9.5-13 9.5 5 9.5 13l-2 27z"
        colors={[GOLD.light, CREAM.light]}
      />
      <GradientPath
        d="M44.5 90l-4.5-29q-1-6 2-10 4 4 4.5 10L49 90z"
        colors={[AQUA.deep, AQUA.light]}
      />
      <GradientPath
        d="M75.5 90L80 61q1-6-2-10-4 4-4.5 10L71 90z"
        colors={[CORAL.base, GOLD.light]}
      />
      <Path d="M60 62c3 6 6 9 6 13a6 6 0 0 1-12 0c0-4 4-7 6-13z" fill={CORAL.base} />
      <Path d="M60 71c2 3 3 4 3 6a3 3 0 0 1-6 0c0-2 2-3 3-6zM56 83h8v7h-8z" fill={GOLD.base} />
      <CylinderPath d="M40 39h40l8 6v3H32v-3z" ramp={GOLD} />
      <Path d="M47 97h26l-3 7H50z" fill={GOLD.deep} />
      <CylinderPath d="M39 93h42v5H39zM48 103h24l10 6v3H38v-3z" ramp={GOLD} />
    </>
  );
}
