import type { ReactElement } from "react";

import { AnchoredArtboard } from "../drawing/AnchoredArtboard";
import { GOLD, WINE } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";
import { FacetedStar } from "../shapes/FacetedStar";
import { Laurel } from "../shapes/Laurel";
import { TwinBellClock } from "../shapes/TwinBellClock";

export function GoldClock(): ReactElement {
  return (
    <>
      <Laurel
        center={[60, 56]}
        radius={46}
        pairCount={9}
        ramp={{ ...GOLD, light: GOLD.base, base: GOLD.shade, shade: GOLD.deep }}
      />
      <AnchoredArtboard base={[60, 102]} scale={0.88}>
        <TwinBellClock body={GOLD} bells={GOLD} />
      </AnchoredArtboard>
      <FacetedStar center={[60, 12]} radius={9} />
      <CylinderPath d="M31 102h58v8H31z" ramp={WINE} />
      <CylinderPath d="M29 99h62v4H29zM25 108h70v4H25z" ramp={GOLD} />
    </>
  );
}
