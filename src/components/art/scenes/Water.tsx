import type { ReactElement, ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { type Bounds, getEllipsePath, getRectPath, scatterPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { AQUA } from "../drawing/palette";
import { HORIZON_Y, SCENE_HEIGHT, SCENE_WIDTH } from "./sceneLayout";

const SURFACE_PATH = getRectPath([0, HORIZON_Y - 1], SCENE_WIDTH, SCENE_HEIGHT - HORIZON_Y + 1);
const RIPPLE_BOUNDS: Bounds = { x: 0, y: HORIZON_Y + 12, width: SCENE_WIDTH, height: 400 };

interface WaterProps {
  /** From the horizon to the bottom edge. */
  colors: string[];
  /** What stands on the horizon. It is drawn upright and again as a reflection. */
  children: ReactNode;
}

export function Water({ colors, children }: WaterProps): ReactElement {
  const ripples = scatterPath(44, RIPPLE_BOUNDS, ([x, y], scale) => {
    const perspective = 1 + (y - HORIZON_Y) / 220;
    return getEllipsePath([x, y], 20 * scale * perspective, 0.7 * perspective);
  });
  return (
    <>
      {children}
      <GradientPath d={SURFACE_PATH} colors={colors} />
      <G transform={`translate(0 ${2 * HORIZON_Y - 1}) scale(1 -1)`}>{children}</G>
      <GradientPath d={SURFACE_PATH} colors={colors} opacities={[0.4, 0.75]} />
      <Path d={ripples} fill={AQUA.light} fillOpacity={0.11} />
    </>
  );
}
