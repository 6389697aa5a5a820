import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getCirclePath } from "../drawing/geometry";
import { DIAMOND, WHITE } from "../drawing/palette";
import { getSparklePath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { FacetedRing } from "../shapes/FacetedRing";

export function CrystalFrame(): ReactElement {
  return (
    <>
      <FacetedRing center={CENTER} innerRadius={47} outerRadius={60} />
      <Stroke d={getCirclePath(CENTER, 46)} color={DIAMOND.deep} width={2.4} />
      <Path
        d={
          getSparklePath([23, 23], 9) + getSparklePath([104, 88], 7) + getSparklePath([34, 105], 4)
        }
        fill={WHITE}
      />
      <Path d={getSparklePath([108, 14], 6) + getSparklePath([9, 103], 4.5)} fill={DIAMOND.shade} />
    </>
  );
}
