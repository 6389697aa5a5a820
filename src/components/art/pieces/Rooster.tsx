import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { getRoundedRectPath } from "../drawing/geometry";
import { BLUE, BRONZE, CORAL, GOLD, GREEN, INK, TEAL } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";

export function Rooster(): ReactElement {
  return (
    <>
      <Path d="M74 66C68 20 102 10 114 34 96 24 84 40 86 66z" fill={TEAL.light} />
      <Path d="M76 68c2-36 40-38 40-10-12-12-26-6-28 14z" fill={BLUE.shade} />
      <Path d="M78 70c10-22 38-14 32 10-6-12-16-10-24-2z" fill={TEAL.base} />
      <Path d="M80 74c14-8 26 4 20 18-4-10-10-12-18-10z" fill={GREEN.base} />
      <Stroke d="M52 90v14h-6M64 90l1 14h-6" color={GOLD.shade} width={3.4} />
      <CylinderPath d={getRoundedRectPath([32, 105], 50, 7, 3)} ramp={GREEN} />
      <Path d="M28 27c-9-9 1-15 5-9-1-12 11-12 10-1 7-8 14 2 5 7 7 0 6 8-1 8z" fill={CORAL.base} />
      <SpherePath d="M25 52l28-8c6 14 18 16 32 12 6 24-8 38-28 38S20 78 25 52z" ramp={BRONZE} />
      <Path d="M27 30l-13 3 11 3-9 5 12-1z" fill={GOLD.shade} />
      <SpherePath
        d="M26 34c0-14 22-14 23 0 1 9 5 15 12 21l-9 1 1 9-9-5-4 10-6-9-8 7-2-10z"
        ramp={GOLD}
      />
      <Path d="M28 39c7 6 5 14 0 14s-6-8 0-14z" fill={CORAL.base} />
      <Circle cx={35} cy={32} r={2.3} fill={INK} />
      <Path d="M46 70c8-10 22-4 38-5-2 14-12 20-23 20-10 0-17-7-15-15z" fill={CORAL.deep} />
      <Stroke d="M56 72q10 2 20-2M57 78q7 2 14-1" color={CORAL.base} width={2} />
    </>
  );
}
