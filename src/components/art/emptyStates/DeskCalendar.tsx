import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { getRoundedRectPath, repeatPath } from "../drawing/geometry";
import { AQUA, CORAL, CREAM, GOLD, TEAL, WOOD } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";
import { FacetedStar } from "../shapes/FacetedStar";

export function DeskCalendar(): ReactElement {
  return (
    <>
      <Path d="M92 30l16 82H60z" fill={WOOD.deep} />
      <Path d="M22 30h72l-4 82H14z" fill={CREAM.deep} />
      <Path d="M22 30h72l-4 60-15 16H13z" fill={CREAM.light} />
      <Path d="M90 90l-15 16q3-7 1-14 8 1 14-2z" fill={CREAM.shade} />
      <Path d="M26 27h64q4 0 4 4l-1.4 19h-73L22 31q0-4 4-4z" fill={CORAL.base} />
      <Stroke d="M38 36c-5-18 9-20 8-10M72 36c-5-18 9-20 8-10" color={GOLD.light} width={3.6} />
      <Path
        d={repeatPath(11, (index) => {
          const row = Math.floor(index / 4);
          return getRoundedRectPath([27 + (index % 4) * 15.5 - row * 1.5, 58 + row * 14], 9, 8, 2);
        })}
        fill={AQUA.base}
      />
      <Circle cx={61} cy={76} r={12} fill={TEAL.shade} />
      <FacetedStar center={[61, 76.5]} radius={8} />
    </>
  );
}
