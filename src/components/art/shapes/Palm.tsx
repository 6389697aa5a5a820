import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { getPolarPoint, type Point } from "../drawing/geometry";
import { getLeafPath } from "../drawing/silhouettes";

const FROND_ANGLES_DEG = [-108, -74, -42, -12, 16, 46, 78, 112];
const LEAFLET_PAIR_COUNT = 11;

function getFrondPath(startDeg: number): string {
  const bendDeg = Math.sign(startDeg) * 6.5;
  let stem: Point = [12, -100];
  let path = "";
  for (let index = 0; index < LEAFLET_PAIR_COUNT; index++) {
    const angleDeg = startDeg + bendDeg * index;
    const length = 13 - Math.abs(index - 4) * 0.9;
    path +=
      getLeafPath(stem, length, angleDeg - 26, 18) + getLeafPath(stem, length, angleDeg + 26, 18);
    stem = getPolarPoint(stem, 3.6, angleDeg);
  }
  return path;
}

const CROWN_PATH = FROND_ANGLES_DEG.map(getFrondPath).join("");

interface PalmProps {
  color: string;
  transform: string;
}

/** About 135 units high. The origin is the foot of its trunk. */
export function Palm({ color, transform }: PalmProps): ReactElement {
  return (
    <G transform={transform} fill={color}>
      <Path d="M-4 0C-4-40 1-72 10-102h4C7-72 3-40 4 0z" />
      <Path d={CROWN_PATH} />
    </G>
  );
}
