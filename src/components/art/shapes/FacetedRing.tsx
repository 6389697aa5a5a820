import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getPolarPolygonPath, type Point, repeatPathRadially } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { DIAMOND } from "../drawing/palette";

const SEGMENT_COUNT = 12;
const SEGMENT_DEG = 360 / SEGMENT_COUNT;

interface FacetedRingProps {
  center: Point;
  innerRadius: number;
  outerRadius: number;
}

export function FacetedRing({ center, innerRadius, outerRadius }: FacetedRingProps): ReactElement {
  const ridgeRadius = (innerRadius + outerRadius) / 2;
  const getFacetsPath = (
    count: number,
    offsetDeg: number,
    baseRadius: number,
    tipRadius: number,
  ): string =>
    repeatPathRadially(count, (angleDeg) =>
      getPolarPolygonPath(center, [
        [baseRadius, angleDeg + offsetDeg],
        [baseRadius, angleDeg + offsetDeg + SEGMENT_DEG],
        [tipRadius, angleDeg + offsetDeg + SEGMENT_DEG / 2],
      ]),
    );
  return (
    <>
      <GradientPath
        d={getFacetsPath(SEGMENT_COUNT, 0, outerRadius, innerRadius)}
        colors={[DIAMOND.shade, DIAMOND.deep]}
      />
      <GradientPath
        d={getFacetsPath(SEGMENT_COUNT, SEGMENT_DEG / 2, innerRadius, outerRadius)}
        colors={[DIAMOND.light, DIAMOND.base]}
      />
      <GradientPath
        d={getFacetsPath(SEGMENT_COUNT, 0, outerRadius, ridgeRadius)}
        colors={[DIAMOND.base, DIAMOND.shade]}
      />
      <Path d={getFacetsPath(3, SEGMENT_DEG / 2, innerRadius, outerRadius)} fill="#E3C8FA" />
    </>
  );
}
