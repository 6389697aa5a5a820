import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { GradientPath } from "../drawing/GradientPath";
import { BLUE, CORAL, CREAM, NAVY } from "../drawing/palette";
import { getCloudPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Mosque } from "../shapes/Mosque";
import { StarField } from "../shapes/StarField";

/** A white mosque at first light. */
export function FajrFirmSign(): ReactElement {
  return (
    <>
      <GradientPath d="M0 0h120v96H0z" colors={[NAVY.shade, BLUE.shade, BLUE.base, CORAL.light]} />
      <StarField bounds={{ x: 22, y: 12, width: 80, height: 26 }} starCount={9} />
      <Path
        d={getCloudPath([0, 62], 46) + getCloudPath([72, 54], 48)}
        fill={BLUE.light}
        fillOpacity={0.55}
      />
      <G transform="translate(60 94) scale(.55 .58)">
        <Mosque ramp={CREAM} windowColor={NAVY.base} />
      </G>
      <Rect y={94} width={120} height={26} fill={NAVY.shade} />
      <Path d="M53 94h14l12 22H41z" fill={CREAM.shade} />
      <Stroke d="M48 99h24M44 105h32" color={NAVY.shade} width={1.2} />
    </>
  );
}
