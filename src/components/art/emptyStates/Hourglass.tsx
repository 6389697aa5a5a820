import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getCirclePath, getRectPath, getRoundedRectPath } from "../drawing/geometry";
import { AQUA, BRONZE, CORAL, GOLD, WHITE } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";

export function Hourglass(): ReactElement {
  return (
    <>
      <Path
        d="M38 18h44c2 28-18 34-18 43s20 15 18 43H38c-2-28 18-34 18-43S36 46 38 18z"
        fill={AQUA.light}
        fillOpacity={0.75}
      />
      <SpherePath d="M43 36h34c-4 12-15 17-16 25h-2c-1-8-12-13-16-25z" ramp={CORAL} />
      <Stroke d="M60 60v26" color={CORAL.base} width={1.8} />
      <SpherePath d="M41 104v-6q10-4 19-15 9 11 19 15v6z" ramp={CORAL} />
      <Stroke d="M43 24v7M44 88q2-8 8-14" color={WHITE} width={2.4} />
      {[28, 86].map((x) => (
        <CylinderPath
          key={x}
          d={getRectPath([x, 18], 6, 86) + getCirclePath([x + 3, 61], 5)}
          ramp={GOLD}
        />
      ))}
      <CylinderPath
        d={getRoundedRectPath([22, 10], 76, 10, 4) + getRoundedRectPath([22, 102], 76, 10, 4)}
        ramp={BRONZE}
      />
    </>
  );
}
