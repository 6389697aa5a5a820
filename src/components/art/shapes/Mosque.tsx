import { Fragment, type ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { repeatPath } from "../drawing/geometry";
import { type ColorRamp, GOLD } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { getArchPath, getCrescentPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";

interface MosqueProps {
  ramp: ColorRamp;
  windowColor: string;
}

function Minaret({ ramp, windowColor }: MosqueProps): ReactElement {
  return (
    <>
      <CylinderPath d="M-6.5 0l1.5-66h1v-38h8v38h1L6.5 0z" ramp={ramp} />
      <Path d="M-9-70H9v4l-4 5H-5l-4-5zM-7.5-100h15v3L4-93h-8l-3.5-4z" fill={ramp.deep} />
      <SpherePath d="M-4.5-104c-4-7 2-10 4-15l.5-9 .5 9c2 5 8 8 4 15z" ramp={ramp} />
      <Path d={getArchPath([0, -75], 3, 11) + getArchPath([0, -40], 3, 11)} fill={windowColor} />
    </>
  );
}

/** 154 units wide and 128 high. The origin is the center of its base. */
export function Mosque({ ramp, windowColor }: MosqueProps): ReactElement {
  return (
    <>
      <Stroke d="M0-100v-9" color={ramp.base} width={1.6} />
      <Path d={getCrescentPath([0, -113], 4.5)} fill={GOLD.base} />
      <SpherePath d="M-25-56c-14-24 10-33 25-47 15 14 39 23 25 47z" ramp={ramp} />
      <Path d="M-21-60c-7-16 4-24 14-33-7 10-13 19-9 33z" fill={ramp.light} />
      <Path d="M-27-57h54v4h-2v22h-50v-22h-2z" fill={ramp.deep} />
      <Path
        d={repeatPath(7, (index) => getArchPath([index * 7 - 21, -46], 3, 6))}
        fill={windowColor}
      />
      {[-1, 1].map((side) => (
        <Fragment key={side}>
          <G transform={`translate(${side * 42} 0)`}>
            <SpherePath d="M-12-32c-7-12 5-17 12-24 7 7 19 12 12 24z" ramp={ramp} />
            <Path d="M-26 0v-31h52V0z" fill={ramp.shade} />
            <Path d="M-26-33h52v4h-52z" fill={ramp.deep} />
            <Path
              d={repeatPath(3, (index) => getArchPath([index * 12 - 12 - side * 2, -4], 7, 18))}
              fill={windowColor}
            />
          </G>
          <G transform={`translate(${side * 68} 0)`}>
            <Minaret ramp={ramp} windowColor={windowColor} />
          </G>
        </Fragment>
      ))}
      <Path d="M-18 0v-42h36V0z" fill={ramp.base} />
      <Path d={getArchPath([0, 0], 25, 37)} fill={ramp.deep} />
      <Path d={getArchPath([0, 0], 15, 27)} fill={windowColor} />
    </>
  );
}
