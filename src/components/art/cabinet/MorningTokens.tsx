import { Fragment, type ReactElement } from "react";
import { Path } from "react-native-svg";

import { getCirclePath, getRectPath, type Point } from "../drawing/geometry";
import { AQUA, BLUE, CORAL, CREAM, GOLD, GREEN, NAVY, PLUM, TEAL, WINE } from "../drawing/palette";
import { TOKEN_POSITIONS } from "./cabinetLayout";

/** Seven colorings, which do not divide a shelf's length, so that no two shelves look alike. */
const TOKEN_COLORS = [
  { sky: GOLD.base, sun: CORAL.shade, water: TEAL.light },
  { sky: CORAL.base, sun: GOLD.light, water: WINE.base },
  { sky: AQUA.base, sun: CREAM.light, water: BLUE.base },
  { sky: CORAL.light, sun: CREAM.light, water: PLUM.base },
  { sky: CREAM.base, sun: CORAL.base, water: TEAL.light },
  { sky: PLUM.base, sun: GOLD.base, water: NAVY.light },
  { sky: BLUE.light, sun: GOLD.light, water: GREEN.base },
];

function getTilePath([x, y]: Point): string {
  return `M${x - 5.5} ${y}v-8.5a5.5 5.5 0 0 1 11 0v8.5z`;
}

interface MorningTokensProps {
  morningCount: number;
}

/** One small sunrise for each morning, and a faint tile for each slot that is still empty. */
export function MorningTokens({ morningCount }: MorningTokensProps): ReactElement {
  const filledPositions = TOKEN_POSITIONS.slice(0, morningCount);
  const emptyPositions = TOKEN_POSITIONS.slice(morningCount);
  return (
    <>
      {emptyPositions.length > 0 && (
        <Path d={emptyPositions.map(getTilePath).join("")} fill={AQUA.base} fillOpacity={0.09} />
      )}
      {TOKEN_COLORS.slice(0, morningCount).map(({ sky, sun, water }, colorIndex) => {
        const positions = filledPositions.filter(
          (_, index) => index % TOKEN_COLORS.length === colorIndex,
        );
        return (
          <Fragment key={sky}>
            <Path d={positions.map(getTilePath).join("")} fill={sky} />
            <Path
              d={positions.map(([x, y]) => getCirclePath([x, y - 6], 3.2)).join("")}
              fill={sun}
            />
            <Path
              d={positions.map(([x, y]) => getRectPath([x - 5.5, y - 4.5], 11, 4.5)).join("")}
              fill={water}
            />
          </Fragment>
        );
      })}
    </>
  );
}
