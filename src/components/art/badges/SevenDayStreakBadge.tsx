import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getRegularPolygonPath } from "../drawing/geometry";
import { BRONZE, CORAL, CREAM, GOLD, NAVY, WINE } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";
import { getSparklePath } from "../drawing/silhouettes";
import { Glow } from "../shapes/Glow";
import { Medal } from "./Medal";

/** A flame, on a medal with one side for each day. */
export function SevenDayStreakBadge(): ReactElement {
  return (
    <Medal
      outline={getRegularPolygonPath(CENTER, 54, 7)}
      metal={BRONZE}
      ribbon={WINE}
      enamelColors={[NAVY.deep, WINE.shade]}
      digits={[7]}
    >
      <Glow center={[60, 68]} radius={44} color={CORAL.base} />
      <SpherePath
        d="M58 24c14 8 14 20 13 27q5-3 6-9c14 20 9 46-17 46S30 66 42 48q1 7 5 9c-1-14 12-18 11-33z"
        ramp={CORAL}
      />
      <Path
        d="M60 48c8 8 5 16 5 20q4-1 6-6c6 14 1 26-11 26S42 76 50 65q8-8 10-17z"
        fill={GOLD.base}
      />
      <Path d="M59 69c10 9 8 19 1 19s-10-9-1-19z" fill={CREAM.light} />
      <Path d={getSparklePath([42, 37], 4) + getSparklePath([78, 33], 3)} fill={GOLD.base} />
    </Medal>
  );
}
