import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { AnchoredArtboard } from "../drawing/AnchoredArtboard";
import { CENTER } from "../drawing/Artboard";
import { getPolarPoint, getRegularPolygonPath } from "../drawing/geometry";
import { AQUA, BLUE, CORAL, GOLD, GREEN, NAVY, PLUM, SILVER, TEAL } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";
import { Telephone } from "../pieces/Telephone";
import { Medal } from "./Medal";

const CALLER_COLORS = [PLUM.light, GREEN.light, CORAL.light, BLUE.light, GOLD.base, AQUA.base];

/** A telephone with one speech bubble for each caller. */
export function SixCallersBadge(): ReactElement {
  return (
    <Medal
      outline={getRegularPolygonPath(CENTER, 55, 6)}
      metal={SILVER}
      ribbon={TEAL}
      enamelColors={[NAVY.deep, TEAL.shade]}
      digits={[6]}
    >
      {CALLER_COLORS.map((color, index) => (
        <G key={color} transform={`translate(${getPolarPoint([60, 62], 29, index * 35 - 87.5)})`}>
          <Path d="M-2-6h4a5.5 5.5 0 0 1 1 11L0 9l-3-4a5.5 5.5 0 0 1 1-11z" fill={color} />
          <Stroke d="M-3-1.5v2M0-3v5M3-1.5v2" color={NAVY.deep} width={1.3} />
        </G>
      ))}
      <AnchoredArtboard base={[60, 91]} scale={0.48}>
        <Telephone />
      </AnchoredArtboard>
    </Medal>
  );
}
