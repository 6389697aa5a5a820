import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getCirclePath, type Point } from "../drawing/geometry";
import { DIAMOND, GOLD, WHITE } from "../drawing/palette";
import { getSparklePath } from "../drawing/silhouettes";
import { ClockFace } from "../shapes/ClockFace";
import { Crown } from "../shapes/Crown";
import { FacetedRing } from "../shapes/FacetedRing";
import { Glow } from "../shapes/Glow";

const DIAL_CENTER: Point = [60, 68];

interface GemProps {
  transform: string;
}

function Gem({ transform }: GemProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-10-10h20l8 10L0 18-18 0z" fill={DIAMOND.shade} />
      <Path d="M-18 0l8-10L-7 0zM-7 0H7L0 18zM0-10h10L7 0z" fill={DIAMOND.base} />
      <Path d="M-7 0l7-10L7 0z" fill={DIAMOND.light} />
      <Path d="M7 0h11L0 18z" fill={DIAMOND.deep} />
    </G>
  );
}

export function DiamondClock(): ReactElement {
  return (
    <>
      <Glow center={CENTER} radius={60} color={DIAMOND.base} />
      <Path d="M40 94l10 6-18 12zM80 94l-10 6 18 12z" fill={DIAMOND.shade} />
      <Gem transform="rotate(-42 60 68) translate(60 18)" />
      <Gem transform="rotate(42 60 68) translate(60 18)" />
      <Crown transform="translate(60 29) scale(.62)" />
      <FacetedRing center={DIAL_CENTER} innerRadius={26} outerRadius={41} />
      <Path d={getCirclePath(DIAL_CENTER, 27.5)} fill={GOLD.base} />
      <ClockFace center={DIAL_CENTER} radius={25} markColor={DIAMOND.deep} />
      <Path d={getSparklePath([32, 48], 8) + getSparklePath([90, 88], 6)} fill={WHITE} />
      <Path d={getSparklePath([109, 62], 6) + getSparklePath([12, 84], 5)} fill={DIAMOND.shade} />
    </>
  );
}
