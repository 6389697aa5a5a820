import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { AnchoredArtboard } from "../drawing/AnchoredArtboard";
import { GradientPath } from "../drawing/GradientPath";
import { GOLD, SKIES, TEAL } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";
import { Lantern } from "../pieces/Lantern";
import { Glow } from "../shapes/Glow";
import { StarField } from "../shapes/StarField";

/** A lit lantern above still water. */
export function FajrCalmSign(): ReactElement {
  return (
    <>
      <GradientPath d="M0 0h120v90H0z" colors={SKIES.harbor} />
      <StarField bounds={{ x: 10, y: 18, width: 104, height: 42 }} starCount={16} />
      <Path d="M0 86V76q16-10 36 2t46 0 38-4v12z" fill={TEAL.base} />
      <Rect y={85} width={120} height={35} fill={TEAL.deep} />
      <Glow center={[60, 58]} radius={46} color={GOLD.light} />
      <Stroke d="M44 97h32M50 102h20M56 107h8" color={GOLD.base} width={2.2} />
      <Stroke d="M20 91h14M86 92h14M32 101h8M82 100h6" color={TEAL.light} width={1.4} />
      <Stroke d="M60 0v15" color={GOLD.shade} width={1.8} />
      <AnchoredArtboard base={[60, 91]} scale={0.72}>
        <Lantern />
      </AnchoredArtboard>
    </>
  );
}
