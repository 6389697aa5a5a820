import { memo, type ReactNode } from "react";
import { Path } from "react-native-svg";

import { Artboard } from "../../../../components/art/drawing/Artboard";
import {
  getCirclePath,
  getEllipsePath,
  getRectPath,
  getRoundedRectPath,
} from "../../../../components/art/drawing/geometry";
import { GradientPath } from "../../../../components/art/drawing/GradientPath";
import {
  AQUA,
  CORAL,
  CREAM,
  GOLD,
  SKIES,
  TEAL,
  WHITE,
} from "../../../../components/art/drawing/palette";
import { CylinderPath } from "../../../../components/art/drawing/shading";
import { Stroke } from "../../../../components/art/drawing/Stroke";
import { Porthole } from "../../../../components/art/onboarding/Porthole";
import { Sun } from "../../../../components/art/shapes/Sun";

const SPLASH_PATH = [
  getCirclePath([60, 84], 2),
  getCirclePath([55, 77], 1.3),
  getCirclePath([89, 83], 2.2),
  getCirclePath([94, 75], 1.4),
].join("");

/** A brass faucet that runs into a basin. */
export const FaucetArt = memo(function FaucetArt({ size }: { size: number }): ReactNode {
  return (
    <Artboard size={size}>
      <Porthole skyColors={SKIES.harbor}>
        <Sun center={[60, 50]} radius={28} color={TEAL.light} />
        <GradientPath d={getRectPath([0, 88], 120, 32)} colors={[CREAM.light, CREAM.shade]} />
        <GradientPath d={getEllipsePath([66, 98], 36, 7)} colors={[AQUA.deep, AQUA.base]} />
        <Stroke d={getEllipsePath([74, 98], 14, 3)} color={WHITE} width={1.2} opacity={0.7} />
        <CylinderPath d="M69 60h10c-1 14-1 26 2 38H67c3-12 3-24 2-38z" ramp={AQUA} />
        <Stroke d="M72 68v9M76 80v11" color={WHITE} width={1.2} opacity={0.8} />
        <Path d={SPLASH_PATH} fill={WHITE} />
        <GradientPath
          d="M0 40h62a19 19 0 0 1 19 19H67a6 6 0 0 0-6-6H0z"
          colors={[GOLD.light, GOLD.base, GOLD.deep]}
        />
        <CylinderPath d={getRoundedRectPath([64.5, 57], 19, 6, 2)} ramp={GOLD} />
        <CylinderPath d={getRectPath([41, 26], 6, 10)} ramp={GOLD} />
        <CylinderPath d={getRoundedRectPath([34, 34], 20, 23, 6)} ramp={GOLD} />
        <CylinderPath d={getRoundedRectPath([30, 21], 28, 7, 3.5)} ramp={CORAL} />
      </Porthole>
    </Artboard>
  );
});
