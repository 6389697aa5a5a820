import { memo, type ReactElement } from "react";
import { Path } from "react-native-svg";

import { Artboard } from "./drawing/Artboard";
import { getStarPath, type Point } from "./drawing/geometry";
import { SILVER } from "./drawing/palette";
import { FacetedStar } from "./shapes/FacetedStar";

const STAR_CENTER: Point = [60, 65];
const STAR_RADIUS = 54;

/** A mid-tone that is visible on both light and dark pages. */
const HOLLOW_STAR_COLOR = "#7C8F9E";

interface StarProps {
  isEarned: boolean;
  size: number;
}

/** A solid gold star when earned, and a hollow one otherwise. */
export const Star = memo(function Star({ isEarned, size }: StarProps): ReactElement {
  return (
    <Artboard size={size}>
      {isEarned ? (
        <FacetedStar center={STAR_CENTER} radius={STAR_RADIUS} />
      ) : (
        <Path
          d={getStarPath(STAR_CENTER, STAR_RADIUS, 29, 5)}
          fill={SILVER.shade}
          fillOpacity={0.18}
          stroke={HOLLOW_STAR_COLOR}
          strokeWidth={6}
          strokeLinejoin="round"
        />
      )}
    </Artboard>
  );
});
