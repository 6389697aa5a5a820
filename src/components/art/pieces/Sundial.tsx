import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { getRadialLinePath, repeatPathRadially } from "../drawing/geometry";
import { AQUA, BRONZE, GOLD, SILVER, TEAL } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";

export function Sundial(): ReactElement {
  return (
    <>
      <CylinderPath
        d="M46 64h28c0 8-6 8-6 13s9 9 8 17q-1 6-8 9H52q-7-3-8-9c-1-8 8-12 8-17s-6-5-6-13z"
        ramp={SILVER}
      />
      <Path d="M46 64h28l-4 10H50z" fill={SILVER.deep} />
      <CylinderPath d="M44 101h32v4h9v7H35v-7h9z" ramp={SILVER} />
      <CylinderPath d="M13 47h94v7c0 22-94 22-94 0z" ramp={BRONZE} />
      <Ellipse cx={60} cy={47} rx={47} ry={17} fill={GOLD.base} />
      <Ellipse cx={60} cy={47} rx={30} ry={10.5} fill={GOLD.light} />
      <G transform="translate(60 47) scale(1 .36)">
        <Stroke
          d={repeatPathRadially(16, (angleDeg) => getRadialLinePath([0, 0], 35, 42, angleDeg))}
          color={GOLD.deep}
          width={2.8}
        />
      </G>
      <Path d="M42 50l29-5 21 9z" fill={GOLD.deep} fillOpacity={0.6} />
      <Path d="M40 50L76 10c-3 14-14 22-4 35z" fill={TEAL.base} />
      <Path d="M40 50L76 10 47 49z" fill={AQUA.shade} />
      <Circle cx={60} cy={40} r={2.8} fill={GOLD.light} />
    </>
  );
}
