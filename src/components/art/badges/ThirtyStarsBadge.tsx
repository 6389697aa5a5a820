import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getStarPath } from "../drawing/geometry";
import { AQUA, CORAL, CREAM, PLUM, SILVER, SKIES } from "../drawing/palette";
import { FacetedStar } from "../shapes/FacetedStar";
import { StarField } from "../shapes/StarField";
import { Medal } from "./Medal";

/** A shooting star. */
export function ThirtyStarsBadge(): ReactElement {
  return (
    <Medal
      outline={getStarPath(CENTER, 56, 46, 8)}
      metal={SILVER}
      ribbon={PLUM}
      enamelColors={SKIES.night}
      digits={[3, 0]}
    >
      <StarField bounds={{ x: 22, y: 22, width: 80, height: 68 }} starCount={20} />
      <Path d="M62 38Q30 48 16 78l14 2q12-22 36-32z" fill={AQUA.shade} />
      <Path d="M64 46Q34 58 22 86l14 4q10-24 34-34z" fill={CREAM.base} />
      <Path d="M68 54Q42 66 32 92l14 4q6-22 28-32z" fill={CORAL.base} />
      <G transform="rotate(14 70 51)">
        <FacetedStar center={[70, 51]} radius={22} />
      </G>
    </Medal>
  );
}
