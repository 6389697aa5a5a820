import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getStarPath } from "../drawing/geometry";
import { CORAL, GOLD, TEAL, WINE } from "../drawing/palette";
import { getRaysPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Crown } from "../shapes/Crown";
import { Laurel } from "../shapes/Laurel";
import { Sun } from "../shapes/Sun";
import { Medal } from "./Medal";

/** A crowned sun in a laurel wreath. */
export function HundredMorningsBadge(): ReactElement {
  return (
    <Medal
      outline={getStarPath(CENTER, 57, 48, 20)}
      metal={GOLD}
      ribbon={WINE}
      enamelColors={[WINE.deep, WINE.base, CORAL.base]}
      digits={[1, 0, 0]}
    >
      <Path d={getRaysPath([60, 70], 60, 14)} fill={CORAL.light} fillOpacity={0.22} />
      <Sun center={[60, 71]} radius={19} />
      <Rect y={77} width={120} height={30} fill={TEAL.shade} />
      <Stroke d="M46 81h28M52 86h16" color={GOLD.light} width={2} />
      <Crown transform="translate(60 54) scale(.68)" />
      <Laurel center={CENTER} radius={33} pairCount={9} ramp={GOLD} />
    </Medal>
  );
}
