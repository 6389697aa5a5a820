import type { ReactElement } from "react";

import { GradientPath } from "../drawing/GradientPath";
import { CORAL, WHITE } from "../drawing/palette";
import { getCloudPath } from "../drawing/silhouettes";
import type { Sprite } from "./Sprite";

function CloudBank(): ReactElement {
  return (
    <>
      <GradientPath
        d={getCloudPath([50, 60], 68)}
        colors={[CORAL.light, CORAL.light]}
        opacities={[0.7, 0.1]}
      />
      <GradientPath
        d={getCloudPath([2, 72], 98)}
        colors={[WHITE, CORAL.light]}
        opacities={[1, 0.35]}
      />
    </>
  );
}

export const CLOUD_SPRITES: Sprite[] = [
  { altitude: 0.13, sizeRatio: 0.5, durationMs: 70_000, phase: 0.66 },
  { altitude: 0.21, sizeRatio: 0.62, durationMs: 52_000, phase: 0.34 },
  { altitude: 0.29, sizeRatio: 0.46, durationMs: 44_000, phase: 0.76 },
  { altitude: 0.05, sizeRatio: 0.38, durationMs: 86_000, phase: 0.4 },
].map(({ altitude, ...sprite }) => ({
  ...sprite,
  drawing: <CloudBank />,
  x: [-0.4, 1.4],
  y: [altitude, altitude],
  opacity: [0.45, 0.45],
}));
