import type { ReactElement } from "react";

import { getEllipsePath, getHaltonValue, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CORAL, GOLD } from "../drawing/palette";
import { HORIZON_Y } from "./sceneLayout";

interface SunGlitterProps {
  x: number;
}

/** The reflection on water of a low sun at `x`. */
export function SunGlitter({ x }: SunGlitterProps): ReactElement {
  const path = repeatPath(13, (index) =>
    getEllipsePath(
      [x - 9 + 18 * getHaltonValue(index, 2), HORIZON_Y + 4 + index * (5 + index * 0.5)],
      14 + 26 * getHaltonValue(index, 3),
      1.2 + index * 0.06,
    ),
  );
  return <GradientPath d={path} colors={[GOLD.base, CORAL.light]} opacities={[0.9, 0.15]} />;
}
