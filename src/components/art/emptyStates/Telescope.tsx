import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { getCirclePath } from "../drawing/geometry";
import { AQUA, CORAL, GOLD, WOOD } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";

export function Telescope(): ReactElement {
  return (
    <>
      <Stroke d="M58 66l-22 44M58 66l22 44" color={WOOD.light} width={5} />
      <Stroke d="M58 54v56" color={WOOD.base} width={5} />
      <G transform="rotate(62 58 48)">
        <CylinderPath d="M53 76h10v18h2v5H51v-5h2z" ramp={GOLD} />
        <CylinderPath d="M50 56h16v24H50z" ramp={GOLD} />
        <CylinderPath d="M45 10h26l-2 52H47z" ramp={CORAL} />
        <CylinderPath d="M43 2h30v11H43zM46 58h24v5H46z" ramp={GOLD} />
        <Path d="M45 2q13-8 26 0z" fill={AQUA.light} />
      </G>
      <SpherePath d={getCirclePath([58, 65], 7)} ramp={GOLD} />
    </>
  );
}
