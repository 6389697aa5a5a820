import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { WINE } from "../drawing/palette";
import { getOscillation, type Sprite } from "./Sprite";

const PETALS = [
  { transform: "translate(20 30) rotate(30)", color: "#FFA3BC" },
  { transform: "translate(86 18) rotate(140) scale(.7)", color: "#FFA9B0" },
  { transform: "translate(100 78) rotate(250) scale(.7 1.1)", color: "#F77FA4" },
  { transform: "translate(40 98) rotate(-40) scale(.8)", color: "#FFA3BC" },
  { transform: "translate(60 56) rotate(90) scale(.55)", color: "#F77FA4" },
];

function PetalFlurry(): ReactElement {
  return (
    <>
      {PETALS.map(({ transform, color }) => (
        <G key={transform} transform={transform}>
          <Path d="M0 7C-7 2-5-6-2-7l2 2 2-2c3 1 5 9-2 14z" fill={color} />
          <Path d="M0 7q3-6 2-14c3 1 5 9-2 14z" fill={WINE.light} fillOpacity={0.35} />
        </G>
      ))}
    </>
  );
}

export const PETAL_SPRITES: Sprite[] = [
  { centerX: 0.2, durationMs: 19_000, phase: 0.3 },
  { centerX: 0.78, durationMs: 23_000, phase: 0.4 },
  { centerX: 0.45, durationMs: 17_000, phase: 0.52 },
  { centerX: 0.16, durationMs: 26_000, phase: 0.64 },
  { centerX: 0.74, durationMs: 21_000, phase: 0.7 },
  { centerX: 0.55, durationMs: 20_000, phase: 0.08 },
].map(({ centerX, ...sprite }) => ({
  ...sprite,
  drawing: <PetalFlurry />,
  sizeRatio: 0.5,
  x: getOscillation(centerX, 0.09, 2),
  y: [-0.3, 1.3],
  opacity: [0, 0.9, 0.9, 0.9, 0.9, 0.9, 0],
  rotationDeg: [0, 320],
}));
