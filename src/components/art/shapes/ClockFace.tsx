import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { getRadialLinePath, type Point, repeatPathRadially } from "../drawing/geometry";
import { CORAL, CREAM, INK } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";

interface ClockFaceProps {
  center: Point;
  radius: number;
  markColor: string;
}

export function ClockFace({ center, radius, markColor }: ClockFaceProps): ReactElement {
  const [x, y] = center;
  const marks = repeatPathRadially(12, (angleDeg) =>
    getRadialLinePath(center, radius * (angleDeg % 90 === 0 ? 0.7 : 0.8), radius * 0.82, angleDeg),
  );
  const hands =
    getRadialLinePath(center, 0, radius * 0.44, 305) +
    getRadialLinePath(center, 0, radius * 0.64, 55);
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={CREAM.shade} />
      <Circle
        cx={x + radius * 0.035}
        cy={y + radius * 0.035}
        r={radius * 0.95}
        fill={CREAM.light}
      />
      <Stroke d={marks} color={markColor} width={radius * 0.07} />
      <Stroke d={hands} color={INK} width={radius * 0.11} />
      <Stroke
        d={getRadialLinePath(center, 0, radius * 0.6, 200)}
        color={CORAL.base}
        width={radius * 0.045}
      />
      <Circle cx={x} cy={y} r={radius * 0.1} fill={CORAL.base} />
    </>
  );
}
