import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { GradientPath } from "../drawing/GradientPath";
import { AQUA, CREAM } from "../drawing/palette";
import { getSparklePath } from "../drawing/silhouettes";
import { Glow } from "../shapes/Glow";
import type { Sprite } from "./Sprite";

function Meteor(): ReactElement {
  return (
    <>
      <GradientPath
        d="M12 58.7L118 60 12 61.3z"
        colors={[CREAM.light, AQUA.base, AQUA.base]}
        opacities={[1, 0.5, 0]}
        direction="right"
      />
      <Glow center={[12, 60]} radius={10} color={AQUA.light} />
      <Path d={getSparklePath([12, 60], 5.5)} fill={CREAM.light} />
    </>
  );
}

/** A meteor falls during the first third of its loop and is transparent for the rest. */
export const METEOR_SPRITES: Sprite[] = [
  { startX: 0.62, startY: 0.02, sizeRatio: 0.46, durationMs: 7_000, phase: 0.17 },
  { startX: 1, startY: 0.1, sizeRatio: 0.36, durationMs: 9_500, phase: 0.13 },
  { startX: 0.84, startY: 0.16, sizeRatio: 0.24, durationMs: 8_200, phase: 0.2 },
  { startX: 0.36, startY: 0.01, sizeRatio: 0.22, durationMs: 11_000, phase: 0.12 },
].map(({ startX, startY, ...sprite }) => ({
  ...sprite,
  drawing: <Meteor />,
  x: [startX, startX],
  y: [startY, startY],
  opacity: [0, 1, 1, 0, 0, 0, 0, 0, 0, 0],
  rotationDeg: [-28, -28],
  travel: [0, -1.8],
}));
