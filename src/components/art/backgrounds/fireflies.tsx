import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getCirclePath, type Point } from "../drawing/geometry";
import { Glow } from "../shapes/Glow";
import { getOscillation, type Sprite } from "./Sprite";

const FIREFLIES: [center: Point, radius: number][] = [
  [[24, 40], 1.5],
  [[84, 18], 1],
  [[98, 76], 1.8],
  [[46, 98], 1.2],
  [[62, 58], 0.8],
];

function FireflySwarm(): ReactElement {
  return (
    <>
      {FIREFLIES.map(([center, radius]) => (
        <Glow key={radius} center={center} radius={radius * 7} color="#D7F06A" opacity={0.6} />
      ))}
      <Path
        d={FIREFLIES.map(([center, radius]) => getCirclePath(center, radius)).join("")}
        fill="#F6FFB0"
      />
    </>
  );
}

export const FIREFLY_SPRITES: Sprite[] = [
  { centerX: 0.22, centerY: 0.48, durationMs: 17_000, phase: 0.08 },
  { centerX: 0.76, centerY: 0.42, durationMs: 21_000, phase: 0.36 },
  { centerX: 0.5, centerY: 0.66, durationMs: 15_000, phase: 0.75 },
  { centerX: 0.2, centerY: 0.84, durationMs: 23_000, phase: 0.44 },
  { centerX: 0.8, centerY: 0.8, durationMs: 19_000, phase: 0.14 },
].map(({ centerX, centerY, ...sprite }, index) => ({
  ...sprite,
  drawing: <FireflySwarm />,
  sizeRatio: 0.5,
  x: getOscillation(centerX, 0.07),
  y: getOscillation(centerY, 0.025, 2),
  opacity: getOscillation(0.6, 0.4, 3),
  rotationDeg: getOscillation(index * 72, 18),
}));
