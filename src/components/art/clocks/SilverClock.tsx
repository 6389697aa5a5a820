import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import {
  getCirclePath,
  getPolarPoint,
  getRectPath,
  getRoundedRectPath,
  repeatPathRadially,
} from "../drawing/geometry";
import { BLUE, SILVER } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { getSparklePath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { ClockFace } from "../shapes/ClockFace";

export function SilverClock(): ReactElement {
  return (
    <>
      <Stroke d="M38 32V18q0-8 8-8h28q8 0 8 8v14" color={SILVER.shade} width={4} />
      <CylinderPath
        d={`M45 32c0-17 30-17 30 0z${getRoundedRectPath([50, 6.5], 20, 7, 3.5)}`}
        ramp={SILVER}
      />
      <Path d="M22 106h12l-2 6h-8zM86 106h12l-2 6h-8z" fill={SILVER.deep} />
      <Rect x={28} y={38} width={64} height={62} fill={BLUE.deep} />
      <Path
        d={repeatPathRadially(4, (angleDeg) =>
          getSparklePath(getPolarPoint([60, 69], 33, angleDeg + 45), 4),
        )}
        fill={SILVER.light}
      />
      {[22, 89].map((x) => (
        <CylinderPath key={x} d={getRectPath([x, 38], 9, 62)} ramp={SILVER} />
      ))}
      <Path d="M22 39h76v3H22zM22 96h76v3H22z" fill={SILVER.deep} />
      <CylinderPath d="M30 29h60l12 7v4H18v-4zM20 98h80l4 5v4H16v-4z" ramp={SILVER} />
      <SpherePath d={getCirclePath([60, 69], 27)} ramp={SILVER} />
      <ClockFace center={[60, 69]} radius={23} markColor={BLUE.deep} />
    </>
  );
}
