import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { getCirclePath, getPolarPoint, repeatPathRadially } from "../drawing/geometry";
import { AQUA, BLUE, BRONZE, CORAL, CREAM, GOLD } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { getLeafPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";

export function Teacup(): ReactElement {
  return (
    <>
      <Stroke
        d="M44 42c-8-9 7-13 0-22M58 40c-9-12 9-17 0-30M72 42c-7-8 6-11 1-19"
        color={CREAM.deep}
        width={3.4}
        opacity={0.8}
      />
      <Path d="M40 106h38l-3 6H43z" fill={GOLD.deep} />
      <CylinderPath d="M10 99h98q-10 10-30 10H40q-20 0-30-10z" ramp={GOLD} />
      <Stroke d="M11 99h96" color={GOLD.base} width={2.6} />
      <Stroke d="M91 64c20-8 20 22-9 22" color={GOLD.shade} width={5} />
      <SpherePath d="M22 56h72c0 20-8 32-22 38l2 4H42l2-4c-14-6-22-18-22-38z" ramp={BLUE} />
      <Path
        d={
          getLeafPath([48, 80], 14, -70) +
          getLeafPath([66, 80], 14, 70) +
          getLeafPath([48, 80], 10, -120) +
          getLeafPath([66, 80], 10, 120)
        }
        fill={AQUA.base}
      />
      <Path
        d={repeatPathRadially(6, (angleDeg) =>
          getCirclePath(getPolarPoint([57, 79], 5.6, angleDeg), 3.8),
        )}
        fill={CREAM.light}
      />
      <Circle cx={57} cy={79} r={3.4} fill={CORAL.base} />
      <Ellipse
        cx={58}
        cy={56}
        rx={36}
        ry={8}
        fill={CREAM.base}
        stroke={GOLD.base}
        strokeWidth={2.4}
      />
      <Ellipse cx={58} cy={57.8} rx={29} ry={5} fill={BRONZE.shade} />
    </>
  );
}
