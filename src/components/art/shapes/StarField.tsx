import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { type Bounds, getCirclePath, scatterPath } from "../drawing/geometry";
import { CREAM } from "../drawing/palette";
import { getSparklePath } from "../drawing/silhouettes";

interface StarFieldProps {
  bounds: Bounds;
  starCount: number;
  opacity?: number;
}

export function StarField({ bounds, starCount, opacity = 0.9 }: StarFieldProps): ReactElement {
  const path = scatterPath(starCount, bounds, (point, scale) =>
    scale > 0.86 ? getSparklePath(point, 3.4) : getCirclePath(point, scale),
  );
  return <Path d={path} fill={CREAM.base} fillOpacity={opacity} />;
}
