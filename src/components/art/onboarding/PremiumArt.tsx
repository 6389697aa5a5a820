import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getCirclePath, repeatPath } from "../drawing/geometry";
import { CORAL, CREAM, GOLD, NAVY, PLUM, TEAL, WINE } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";
import { getRaysPath, getSparklePath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Crown } from "../shapes/Crown";
import { Glow } from "../shapes/Glow";
import { Porthole } from "./Porthole";

const LEVEL_HEIGHTS = [3, 10, 18, 8, 14, 4];

/** A crowned voice and the sleeper's reply. */
export function PremiumArt(): ReactElement {
  return (
    <>
      <Porthole skyColors={[NAVY.shade, PLUM.shade, WINE.light]}>
        <Path d={getRaysPath([56, 52], 90, 16)} fill={PLUM.light} fillOpacity={0.16} />
        <Glow center={[54, 40]} radius={44} color={CORAL.light} opacity={0.5} />
        <Path
          d={
            getSparklePath([90, 36], 7) +
            getSparklePath([100, 52], 3.5) +
            getSparklePath([20, 42], 4) +
            getSparklePath([44, 101], 4)
          }
          fill={GOLD.light}
        />
      </Porthole>
      <SpherePath d="M36 46h34a17 17 0 0 1 0 34H44L29 91l2-12a17 17 0 0 1 5-33z" ramp={CREAM} />
      <Stroke
        d={LEVEL_HEIGHTS.map(
          (height, index) => `M${34 + index * 7} ${62 - height / 2}v${height}`,
        ).join("")}
        color={TEAL.base}
        width={3.6}
      />
      <SpherePath d="M70 73h19a11 11 0 0 1 4 21l2 9-11-8H70a11 11 0 0 1 0-22z" ramp={CORAL} />
      <Path
        d={repeatPath(3, (index) => getCirclePath([71 + index * 8.5, 84], 2.4))}
        fill={CREAM.light}
      />
      <Crown transform="translate(52 47) rotate(-7) scale(.76)" />
    </>
  );
}
