import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { getArcPath, getRoundedRectPath } from "../drawing/geometry";
import { CORAL, WOOD } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";
import { ClockFace } from "../shapes/ClockFace";

export function WoodClock(): ReactElement {
  return (
    <>
      <CylinderPath d="M57 28h-5q-3 0-3-3t3-3h16q3 0 3 3t-3 3h-5v8h-6z" ramp={CORAL} />
      <Path d="M28 106h13v6H28zM79 106h13v6H79z" fill={WOOD.shade} />
      <SpherePath d="M24 102V68a36 36 0 0 1 72 0v34z" ramp={WOOD} />
      <Stroke
        d="M29 97V84M34 98v-6M90 97V86M84 98v-4M48 37q12-3 22 0"
        color={WOOD.deep}
        width={1.2}
        opacity={0.5}
      />
      <Stroke d={getArcPath([60, 68], 32, -84, -36)} color={WOOD.light} width={2.4} />
      <CylinderPath d={getRoundedRectPath([19, 99], 82, 8, 3)} ramp={WOOD} />
      <Circle cx={60} cy={68} r={28} fill={WOOD.deep} />
      <ClockFace center={[60, 68]} radius={25.5} markColor={WOOD.shade} />
    </>
  );
}
