import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getRectPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CREAM, GOLD, PLUM } from "../drawing/palette";
import { getCloudPath, getCrescentPath, getSparklePath } from "../drawing/silhouettes";
import { Glow } from "../shapes/Glow";
import { StarField } from "../shapes/StarField";

/** A crescent that rests on soft clouds. */
export function FajrGentleSign(): ReactElement {
  return (
    <>
      <GradientPath d="M0 0h120v120H0z" colors={[PLUM.shade, "#B583BD", "#FFBFA8"]} />
      <StarField bounds={{ x: 14, y: 14, width: 96, height: 52 }} starCount={15} />
      <Glow center={[56, 54]} radius={48} color={CREAM.base} opacity={0.45} />
      <GradientPath
        d={getCrescentPath([60, 53], 29)}
        colors={[CREAM.light, GOLD.light, GOLD.base]}
      />
      <Path d={getSparklePath([73, 45], 9)} fill={CREAM.light} />
      <Path
        d={getCloudPath([58, 92], 76) + getCloudPath([-12, 92], 70) + getRectPath([0, 91], 120, 29)}
        fill="#E9A5B8"
      />
      <Path d={getCloudPath([8, 104], 92) + getRectPath([0, 103], 120, 17)} fill="#FFD9CC" />
      <Path d={getCloudPath([44, 114], 84)} fill={CREAM.light} />
    </>
  );
}
