import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { BLUE, CREAM, GOLD, NAVY, SKIES, TEAL } from "../drawing/palette";
import { FacetedStar } from "../shapes/FacetedStar";
import { Medal } from "./Medal";

/** Three stars over a summit. */
export function TenPerfectMorningsBadge(): ReactElement {
  return (
    <Medal
      outline="M60 5q22 10 48 9v50c0 28-22 42-48 51C34 106 12 92 12 64V14q26 1 48-9z"
      metal={GOLD}
      ribbon={TEAL}
      enamelColors={SKIES.twilight}
      digits={[1, 0]}
    >
      <Path d="M14 96l22-24 12 10 36-10 24 24z" fill={NAVY.light} />
      <Path d="M26 98l34-42 36 42z" fill={NAVY.shade} />
      <Path d="M26 98l34-42-3 20 5 22z" fill={BLUE.shade} />
      <Path d="M60 56l15 17.5-9-3-5 7-6-7-9 3z" fill={CREAM.light} />
      <FacetedStar center={[60, 39]} radius={13} />
      <FacetedStar center={[36, 53]} radius={10} />
      <FacetedStar center={[84, 53]} radius={10} />
    </Medal>
  );
}
