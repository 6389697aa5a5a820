import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import type { Point } from "../drawing/geometry";
import { GOLD } from "../drawing/palette";

interface SunProps {
  center: Point;
  radius: number;
  color?: string;
}

/** A disc with two flat halos, the larger of 1.8 times `radius`. */
export function Sun({ center: [x, y], radius, color = GOLD.light }: SunProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={radius * 1.8} fill={color} fillOpacity={0.14} />
      <Circle cx={x} cy={y} r={radius * 1.36} fill={color} fillOpacity={0.24} />
      <Circle cx={x} cy={y} r={radius} fill={color} />
    </>
  );
}
