import type { ReactElement } from "react";

import { getEllipsePath, getHaltonValue, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { getOscillation, type Sprite } from "./Sprite";

const RAY_COUNT = 58;

interface AuroraCurtainProps {
  /** From the top of the curtain to its hem. */
  colors: [string, string];
}

function AuroraCurtain({ colors: [topColor, hemColor] }: AuroraCurtainProps): ReactElement {
  const getRaysLayerPath = (width: number, lengthBase: number): string =>
    repeatPath(RAY_COUNT, (index) => {
      const position = index / (RAY_COUNT - 1);
      const hemY = 74 + 7 * Math.sin(position * 9) - position * 8;
      const length =
        (26 + 18 * getHaltonValue(index, lengthBase)) * Math.sin(0.1 + position * 2.94);
      return getEllipsePath([4 + position * 112, hemY - length / 2], width, length / 2);
    });
  return (
    <>
      <GradientPath
        d={getRaysLayerPath(3.4, 2)}
        colors={[topColor, topColor, hemColor, hemColor]}
        opacities={[0, 0.2, 0.55, 0.8]}
      />
      <GradientPath
        d={getRaysLayerPath(0.6, 3)}
        colors={[topColor, hemColor]}
        opacities={[0, 0.6]}
      />
    </>
  );
}

export const AURORA_SPRITES: Sprite[] = [
  {
    drawing: <AuroraCurtain colors={["#F06AD0", "#7C8CFF"]} />,
    centerX: 0.7,
    centerY: 0.06,
    durationMs: 23_000,
    phase: 0.6,
  },
  {
    drawing: <AuroraCurtain colors={["#7C6BFF", "#3DF0A8"]} />,
    centerX: 0.3,
    centerY: 0.12,
    durationMs: 17_000,
    phase: 0.1,
  },
  {
    drawing: <AuroraCurtain colors={["#4A8CFF", "#45E6D8"]} />,
    centerX: 0.82,
    centerY: 0.17,
    durationMs: 29_000,
    phase: 0.2,
  },
].map(({ centerX, centerY, ...sprite }) => ({
  ...sprite,
  sizeRatio: 1,
  x: getOscillation(centerX, 0.08),
  y: getOscillation(centerY, 0.01, 2),
  opacity: getOscillation(0.55, 0.2, 2),
  rotationDeg: getOscillation(-4, 3),
}));
