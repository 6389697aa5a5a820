import { Fragment, type ReactElement } from "react";
import { Path } from "react-native-svg";

import { getRadialLinePath, getRoundedRectPath, type Point } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CORAL, CREAM, GREEN } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";
import { getLeafPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";

const LEAVES: [stem: Point, length: number, angleDeg: number][] = [
  [[60, 64], 40, -68],
  [[60, 56], 42, 62],
  [[59, 40], 32, -48],
  [[60, 34], 32, 24],
];

export function Seedling(): ReactElement {
  return (
    <>
      <Stroke d="M60 78q-2-24 0-46" color={GREEN.deep} width={3.6} />
      {LEAVES.map(([stem, length, angleDeg]) => (
        <Fragment key={angleDeg}>
          <GradientPath
            d={getLeafPath(stem, length, angleDeg, 52)}
            colors={[GREEN.base, GREEN.deep]}
          />
          <Stroke
            d={getRadialLinePath(stem, 4, length * 0.65, angleDeg)}
            color={GREEN.light}
            width={1.4}
          />
        </Fragment>
      ))}
      <CylinderPath d="M38 82h44l-6 30H44z" ramp={CORAL} />
      <Path d="M38 82h44l-1 6H39z" fill={CORAL.deep} />
      <CylinderPath d={getRoundedRectPath([34, 73], 52, 12, 3)} ramp={CORAL} />
      <Stroke d="M45 102l5-6 5 6 5-6 5 6 5-6 5 6" color={CREAM.base} width={2.2} />
    </>
  );
}
