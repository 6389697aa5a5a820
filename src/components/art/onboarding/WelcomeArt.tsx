import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { AnchoredArtboard } from "../drawing/AnchoredArtboard";
import { getArcPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { AQUA, CORAL, CREAM, GOLD, TEAL, WOOD } from "../drawing/palette";
import { getBirdPath, getCloudPath, getRaysPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Telephone } from "../pieces/Telephone";
import { Sun } from "../shapes/Sun";
import { Porthole } from "./Porthole";

/** A telephone that rings at sunrise. */
export function WelcomeArt(): ReactElement {
  return (
    <>
      <Porthole skyColors={[TEAL.shade, TEAL.light, GOLD.light, CORAL.light, CORAL.light]}>
        <Path d={getRaysPath([60, 56], 80, 16)} fill={CREAM.light} fillOpacity={0.16} />
        <Sun center={[60, 54]} radius={27} />
        <Path d={getCloudPath([-4, 58], 34) + getCloudPath([92, 62], 32)} fill={CREAM.light} />
        <Path d="M0 76V66q16-4 34 10zM84 76q18-12 36-9v9z" fill={TEAL.shade} />
        <GradientPath d="M0 75h120v24H0z" colors={[TEAL.light, TEAL.shade]} />
        <Stroke
          d="M13 81h14M20 87h10M92 82h14M94 88h7"
          color={AQUA.light}
          width={1.1}
          opacity={0.7}
        />
        <Rect y={96} width={120} height={24} fill={WOOD.shade} />
        <Rect y={94} width={120} height={7} fill={WOOD.base} />
        <Path d={getBirdPath([72, 17], 9) + getBirdPath([83, 22], 6)} fill={CREAM.light} />
      </Porthole>
      <AnchoredArtboard base={[60, 97.5]} scale={0.7}>
        <Telephone />
      </AnchoredArtboard>
      <Stroke
        d={[32, 38]
          .map(
            (radius) =>
              getArcPath([56, 62], radius, -58, -36) + getArcPath([64, 62], radius, 36, 58),
          )
          .join("")}
        color={CREAM.light}
        width={2.4}
      />
    </>
  );
}
