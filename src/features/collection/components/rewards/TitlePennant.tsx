import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { Artboard } from "../../../../components/art/drawing/Artboard";
import { getCirclePath } from "../../../../components/art/drawing/geometry";
import {
  BLUE,
  type ColorRamp,
  CORAL,
  CREAM,
  GOLD,
  GREEN,
  PLUM,
  WINE,
} from "../../../../components/art/drawing/palette";
import { Stroke } from "../../../../components/art/drawing/Stroke";
import { FacetedStar } from "../../../../components/art/shapes/FacetedStar";
import { TITLE_IDS, type TitleId } from "../../../../models/Reward";

const CLOTH_COLORS: Record<TitleId, ColorRamp> = {
  newRiser: GREEN,
  earlyBird: BLUE,
  dawnChaser: CORAL,
  sunriseCaptain: PLUM,
  morningMaster: WINE,
};

function getChevronsPath(chevronCount: number): string {
  return Array.from(
    { length: chevronCount },
    (_, index) => `M26 ${86 - index * 9}l34 19 34-19v5l-34 19-34-19z`,
  ).join("");
}

/** The picture of a title: a hanging pennant with one more chevron for each rank. */
export function TitlePennant({ titleId, size }: { titleId: TitleId; size: number }): ReactNode {
  const cloth = CLOTH_COLORS[titleId];
  const rank = TITLE_IDS.indexOf(titleId) + 1;

  return (
    <Artboard size={size}>
      <Path d="M26 12h68v86l-34 19-34-19z" fill={cloth.base} />
      <Path d="M60 12h34v86l-34 19z" fill={cloth.shade} />
      <Path d="M26 12h68v8h-68z" fill={cloth.deep} />
      <Path d={getChevronsPath(rank)} fill={CREAM.base} />
      <FacetedStar center={[60, 60 - rank * 3]} radius={27 - rank * 1.5} />
      <Stroke d="M16 11h88" color={GOLD.shade} width={6} />
      <Path d={getCirclePath([14, 11], 6) + getCirclePath([106, 11], 6)} fill={GOLD.base} />
    </Artboard>
  );
}
