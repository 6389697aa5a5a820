import type { ReactElement } from "react";

import { CENTER } from "../drawing/Artboard";
import {
  getCirclePath,
  getPolarPoint,
  getRadialLinePath,
  type Point,
  repeatPath,
  repeatPathRadially,
} from "../drawing/geometry";
import { CORAL, CREAM, WOOD } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";

const TWISTS_PATH = repeatPathRadially(32, (angleDeg) => {
  const getPoint = (radius: number, offsetDeg: number): Point =>
    getPolarPoint(CENTER, radius, angleDeg + offsetDeg);
  return `M${getPoint(45.4, 0)}C${getPoint(46, 12)} ${getPoint(56, 10)} ${getPoint(56.3, 22)}`;
});

const BINDINGS_PATH = repeatPathRadially(4, (angleDeg) =>
  repeatPath(4, (turn) => getRadialLinePath(CENTER, 45.5, 57, angleDeg + 40 + turn * 3.3)),
);

export function RopeFrame(): ReactElement {
  return (
    <>
      <Stroke d={getCirclePath(CENTER, 50.8)} color={WOOD.base} width={11.6} />
      <Stroke d={getCirclePath(CENTER, 50.8)} color={WOOD.light} width={9} />
      <Stroke d={getCirclePath(CENTER, 51.2)} color={CREAM.shade} width={4.5} />
      <Stroke d={TWISTS_PATH} color={WOOD.shade} width={1.2} />
      <Stroke d={BINDINGS_PATH} color={CORAL.deep} width={3.8} />
      <Stroke d={BINDINGS_PATH} color={CORAL.base} width={2.2} />
    </>
  );
}
