import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { getCirclePath } from "../drawing/geometry";
import { AQUA, WOOD } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";

/** An empty display jar, which holds the niche of a piece that is not earned yet. */
export function BellJar(): ReactElement {
  return (
    <>
      <Path
        d={`M32 104V62a28 28 0 0 1 56 0v42z${getCirclePath([60, 29], 5)}`}
        fill={AQUA.base}
        fillOpacity={0.14}
      />
      <Stroke d="M40 84V62q1-14 13-19" color={AQUA.light} width={3} opacity={0.3} />
      <Rect x={26} y={104} width={68} height={8} rx={3} fill={WOOD.shade} />
    </>
  );
}
