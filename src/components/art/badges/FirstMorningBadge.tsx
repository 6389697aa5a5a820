import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getCirclePath } from "../drawing/geometry";
import { AQUA, BRONZE, CORAL, CREAM, GOLD, INK, TEAL } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";
import { getLeafPath, getRaysPath } from "../drawing/silhouettes";
import { Medal } from "./Medal";

/** A chick that has just hatched. */
export function FirstMorningBadge(): ReactElement {
  return (
    <Medal
      outline={getCirclePath(CENTER, 50)}
      metal={BRONZE}
      ribbon={TEAL}
      enamelColors={[TEAL.base, AQUA.base]}
      digits={[1]}
    >
      <Path d={getRaysPath(CENTER, 50, 12)} fill={AQUA.light} fillOpacity={0.25} />
      <Path
        d={
          getLeafPath([60, 38], 12, -24) +
          getLeafPath([60, 38], 13, 22) +
          getLeafPath([44, 66], 20, -52, 50) +
          getLeafPath([76, 66], 20, 52, 50)
        }
        fill={GOLD.shade}
      />
      <SpherePath d="M41 76V55a19 19 0 0 1 38 0v21z" ramp={GOLD} />
      <Path d={getCirclePath([52, 52], 2.5) + getCirclePath([68, 52], 2.5)} fill={INK} />
      <Path d="M54.5 57l5.5-3.5 5.5 3.5-5.5 6z" fill={CORAL.base} />
      <SpherePath d="M36 64l9 8 7-6 8 8 8-8 7 6 9-8c2 40-50 40-48 0z" ramp={CREAM} />
    </Medal>
  );
}
