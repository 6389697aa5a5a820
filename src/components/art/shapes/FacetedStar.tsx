import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getPolarPolygonPath, getStarPath, type Point } from "../drawing/geometry";
import { GOLD } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";

interface FacetedStarProps {
  center: Point;
  radius: number;
}

export function FacetedStar({ center, radius }: FacetedStarProps): ReactElement {
  const innerRadius = radius * 0.52;
  const getFacet = (tipDeg: number, offsetDeg: number): string =>
    getPolarPolygonPath(center, [
      [0, 0],
      [radius, tipDeg],
      [innerRadius, tipDeg + offsetDeg],
    ]);
  const outline = getStarPath(center, radius, innerRadius, 5);
  return (
    <>
      <Stroke d={outline} color={GOLD.shade} width={radius * 0.18} />
      <Path d={outline} fill={GOLD.base} />
      <Path
        d={getFacet(0, -36) + getFacet(72, -36) + getFacet(216, 36) + getFacet(288, 36)}
        fill={GOLD.light}
      />
      <Path
        d={getFacet(72, 36) + getFacet(144, 36) + getFacet(216, -36)}
        fill={GOLD.shade}
        fillOpacity={0.6}
      />
    </>
  );
}
