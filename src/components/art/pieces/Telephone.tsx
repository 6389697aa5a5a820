import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import {
  getCirclePath,
  getPolarPoint,
  getRadialLinePath,
  type Point,
  repeatPath,
} from "../drawing/geometry";
import { CORAL, CREAM, GOLD, TEAL } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";
import { Handset } from "../shapes/Handset";

const DIAL_CENTER: Point = [60, 81];

export function Telephone(): ReactElement {
  return (
    <>
      <Stroke d="M47 44v14M73 44v14" color={GOLD.shade} width={5} />
      <Path d="M26 106h12v6H26zM82 106h12v6H82z" fill={GOLD.deep} />
      <SpherePath
        d="M44 55h32q4 0 5 5c3 18 18 20 18 42H21c0-22 15-24 18-42q1-5 5-5z"
        ramp={CORAL}
      />
      <Stroke d="M28 93q2-8 8-15" color={CORAL.light} width={2.8} />
      <Rect x={19} y={101} width={82} height={7} rx={3} fill={CORAL.deep} />
      <SpherePath d={getCirclePath(DIAL_CENTER, 18)} ramp={CREAM} />
      <Path
        d={repeatPath(9, (index) =>
          getCirclePath(getPolarPoint(DIAL_CENTER, 12.4, 170 + index * 34), 2.7),
        )}
        fill={CORAL.deep}
      />
      <Path d={getCirclePath(DIAL_CENTER, 6)} fill={TEAL.base} />
      <Stroke d={getRadialLinePath(DIAL_CENTER, 11, 18, 126)} color={GOLD.deep} width={2.2} />
      <Handset ramp={CORAL} transform="translate(60 59)" />
    </>
  );
}
